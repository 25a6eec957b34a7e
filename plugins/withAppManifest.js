const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Sets the manifest attributes that app.json has no field for.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAppManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    // Decoding a 64 MB file briefly needs four times that much heap.
    application.$['android:largeHeap'] = 'true';
    // React Native would mirror every screen, the editor too, on a phone set to Arabic or Hebrew.
    application.$['android:supportsRtl'] = 'false';
    // Uninstalling then offers to keep the projects, which exist only in the app's storage.
    application.$['android:hasFragileUserData'] = 'true';

    // Connecting a keyboard with arrow keys changes `navigation`, which would restart the activity.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges'].split('|')).add('navigation');
    activity.$['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
