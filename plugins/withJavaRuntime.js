const { withBuildProperties } = require('expo-build-properties');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Applies the app-level settings that the bundled JVM needs. The module's own manifest declares
 * its service, its provider and its permissions.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withJavaRuntime(config) {
  return withBuildProperties(withLargeHeap(config), {
    android: {
      // The JDK needs bionic's posix_spawn.
      minSdkVersion: 28,
      buildArchs: ['arm64-v8a'],
      // Extracts native libraries at install time. The Java launcher can execute only from there.
      useLegacyPackaging: true,
    },
  });
};

/**
 * Decoding a 64 MB file briefly needs four times that much heap.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withLargeHeap(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return manifestConfig;
  });
}
