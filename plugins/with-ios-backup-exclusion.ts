import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** A statement of `application(_:didFinishLaunchingWithOptions:)` that precedes any JavaScript. */
const LAUNCH_STATEMENT = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SOURCE = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on the document directory: %@", "\\(error)")
    }`;

/**
 * Excludes the document directory, which holds the patient records, from iCloud and computer
 * backups at each launch. Prebuild throws if the template no longer has `LAUNCH_STATEMENT`.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: LAUNCH_STATEMENT,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
