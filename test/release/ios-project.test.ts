import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { prebuildTemporaryCopy, runExpo } from './expo-cli';

const EXCLUSION_STATEMENT = 'resourceValues.isExcludedFromBackup = true';

const projectRoot = prebuildTemporaryCopy('ios');

afterAll(() => rmSync(projectRoot, { recursive: true }));

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectRoot, 'ios/Wedgeline', relativePath), 'utf8');
}

test('excludes the document directory from backups before React Native starts', () => {
  const [, launchSource] = readProjectFile('AppDelegate.swift').split(
    /didFinishLaunchingWithOptions|startReactNative/,
  );
  expect(launchSource).toContain('for: .documentDirectory');
  expect(launchSource).toContain(EXCLUSION_STATEMENT);
});

test('inserts the exclusion once when prebuild runs again', () => {
  runExpo(['prebuild', '--no-install', '--no-clean', '--platform', 'ios'], projectRoot);
  expect(readProjectFile('AppDelegate.swift').split(EXCLUSION_STATEMENT)).toHaveLength(2);
});

test('writes the privacy manifest', () => {
  expect(readProjectFile('PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('has a dark splash background', () => {
  const colorSet = readProjectFile('Images.xcassets/SplashScreenBackground.colorset/Contents.json');
  expect(colorSet).toContain('"value": "dark"');
});
