const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

// The queue and the vault open only with this device's keys, so a copy elsewhere is a risk for nothing.

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');

/** From Android 12 on, `allowBackup` does not stop a transfer from phone to phone. These rules do. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

/** The folder is `ROOT` in src/platform/device/files.native.ts. Its flag covers all that is in it. */
const EXCLUDE_STORE = `    var capsuleStore = URL.documentsDirectory.appendingPathComponent("capsule-store", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: capsuleStore, withIntermediateDirectories: true)
    try? capsuleStore.setResourceValues(notBackedUp)`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, 'no_backup.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backup';
    return mod;
  });

const withExcludedStore = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_STORE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-backup',
      comment: '//',
    }).contents;
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest, withExcludedStore]);
