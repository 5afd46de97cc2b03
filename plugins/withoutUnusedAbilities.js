const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

// What the libraries switch on and have no setting against.

/** Notices are local. Without this entitlement a free Apple account can also sign the app. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Saving to the library needs no permission after Android 10, and this one would allow reading. */
const withStorageOnOldAndroidOnly = (config) =>
  withAndroidManifest(config, (mod) => {
    const storage = mod.modResults.manifest['uses-permission'].find(({ $ }) =>
      $['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'),
    );
    storage.$['android:maxSdkVersion'] = '29';
    return mod;
  });

/** expo-camera's manifest has Google Play fetch a barcode scanner, even with scanning turned off. */
const withoutScannerDownload = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    application['meta-data'].push({ $: { 'android:name': name, 'tools:node': 'remove' } });
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withoutPush, withStorageOnOldAndroidOnly, withoutScannerDownload]);
