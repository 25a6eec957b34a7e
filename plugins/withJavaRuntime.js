const { withBuildProperties } = require('expo-build-properties');

/**
 * Applies the app-level settings that the bundled JVM needs. The module's own manifest declares
 * its service, its provider and its permissions.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withJavaRuntime(config) {
  return withBuildProperties(config, {
    android: {
      // The JDK needs bionic's posix_spawn.
      minSdkVersion: 28,
      buildArchs: ['arm64-v8a'],
      // Extracts native libraries at install time. The Java launcher can execute only from there.
      useLegacyPackaging: true,
    },
  });
};
