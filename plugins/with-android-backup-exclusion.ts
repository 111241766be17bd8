import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RULES_RESOURCE = 'xml/data_extraction_rules';

/** Android traverses each domain separately, so excluding `root` does not exclude the others. */
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/${RULES_RESOURCE}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
        },
      });
      return modConfig;
    },
  ]);

/** From Android 12 on, `allowBackup="false"` does not stop a device-to-device transfer. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;
    return modConfig;
  });

export default withAndroidBackupExclusion;
