import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    // "replace" overrides the main manifest's entry, which has `tools:node="remove"`.
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await writeAndroidManifestAsync(manifestPath, document);
}

/** Grants INTERNET to Android's debug build types only, which load their bundle from Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

export default withDebugInternet;
