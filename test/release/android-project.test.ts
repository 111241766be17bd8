import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { palettes } from '@/ui/tokens';

import { prebuildTemporaryCopy } from './expo-cli';

const projectRoot = prebuildTemporaryCopy('android');
const sourceDirectory = path.join(projectRoot, 'android/app/src');

afterAll(() => rmSync(projectRoot, { recursive: true }));

function readManifest(sourceSet: string) {
  const manifestPath = path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readGrantedPermissions(sourceSet: string) {
  const { manifest } = await readManifest(sourceSet);
  return manifest['uses-permission']
    ?.filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
}

async function readApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main')).$;
}

function readResource(resourcePath: string) {
  return readFileSync(path.join(sourceDirectory, 'main/res', resourcePath), 'utf8');
}

test('grants a release build only VIBRATE', async () => {
  expect(await readGrantedPermissions('main')).toEqual(['android.permission.VIBRATE']);
});

test.each(['debug', 'debugOptimized'])('grants INTERNET to the %s build', async (buildType) => {
  expect(await readGrantedPermissions(buildType)).toContain('android.permission.INTERNET');
});

test('disables backups', async () => {
  expect(await readApplicationAttributes()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes records and settings from %s', (mode) => {
  const [, rules] = readResource('xml/data_extraction_rules.xml').split(new RegExp(`</?${mode}>`));
  expect(rules).toContain('<exclude domain="file" path="."/>');
  expect(rules).toContain('<exclude domain="database" path="."/>');
});

test('disables predictive back, so that each back press reaches JavaScript', async () => {
  expect(await readApplicationAttributes()).toMatchObject({
    'android:enableOnBackInvokedCallback': 'false',
  });
});

test.each([
  ['values', palettes.light],
  ['values-night', palettes.dark],
])('takes the launch colors in %s from the palette', (directoryName, palette) => {
  const colors = readResource(`${directoryName}/colors.xml`);
  expect(colors).toContain(`"splashscreen_background">${palette.background}<`);
  expect(colors).toContain(`"activityBackground">${palette.background}<`);
  expect(colors).toContain(`"colorAccent">${palette.primary}<`);
});

test('applies the window background and the accent to the theme', () => {
  const styles = readResource('values/styles.xml');
  expect(styles).toContain('"android:windowBackground">@color/activityBackground<');
  expect(styles).toContain('"colorAccent">@color/colorAccent<');
});

test('has a monochrome icon', () => {
  expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
});
