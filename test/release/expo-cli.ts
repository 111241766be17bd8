import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src/ui/tokens.ts'];

/** Runs the Expo CLI offline and returns its standard output. */
export function runExpo(cliArguments: string[], projectRoot = PROJECT_ROOT) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates one platform's native project in a temporary directory, and returns that directory. */
export function prebuildTemporaryCopy(platform: 'android' | 'ios') {
  const copyRoot = mkdtempSync(path.join(tmpdir(), 'wedgeline-prebuild-'));
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, inputPath), path.join(copyRoot, inputPath), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(copyRoot, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install', '--platform', platform], copyRoot);
  return copyRoot;
}
