import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentsURL = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the documents directory from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes the documents directory, which holds both databases and the photos, from backups on
 * every launch. Prebuild fails if Expo's AppDelegate template no longer has the anchor line.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return mod;
  });

export default withIosBackupExclusion;
