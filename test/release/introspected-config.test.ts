import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { PROJECT_ROOT, runExpo } from './expo-cli';

const config: ExpoConfig = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
const libraryFilePaths = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' });

/** Returns the first capture group of each match, across the installed libraries' files. */
function searchLibraryFiles(pathSuffix: string, pattern: RegExp) {
  const values = libraryFilePaths
    .filter((filePath) => filePath.endsWith(path.normalize(pathSuffix)))
    .map((filePath) => readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8'))
    .flatMap((text) => [...text.matchAll(pattern)].map((match) => match[1] ?? ''));
  return [...new Set(values)].sort();
}

test('blocks every Android permission of an installed library except VIBRATE', () => {
  const requestedPermissions = searchLibraryFiles(
    'src/main/AndroidManifest.xml',
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  expect(
    requestedPermissions.filter((name) => !config.android?.blockedPermissions?.includes(name)),
  ).toEqual(['android.permission.VIBRATE']);
});

test('declares exactly the API reasons of the installed libraries in the privacy manifest', () => {
  const declaredReasons = config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes?.flatMap(
    (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
  );
  expect(declaredReasons?.sort()).toEqual(
    searchLibraryFiles('PrivacyInfo.xcprivacy', /<string>(\w{4}\.\d)<\/string>/g),
  );
});

test('declares no tracking and no collected data', () => {
  expect(config.ios?.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('requests no iOS permission', () => {
  const infoKeys = Object.keys(config.ios?.infoPlist ?? {});
  expect(infoKeys).toContain('CFBundleDisplayName');
  expect(infoKeys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('excludes AsyncStorage from iOS backups', () => {
  expect(config.ios?.infoPlist?.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('lets the iOS root view follow the system theme', () => {
  expect(config.ios?.infoPlist?.UIUserInterfaceStyle).toBe('Automatic');
  expect(config.ios?.infoPlist).not.toHaveProperty('RCTRootViewBackgroundColor');
});
