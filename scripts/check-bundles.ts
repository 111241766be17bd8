/** Fails if a phone bundle in output/phone holds a development or test module. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './find-development-sources';

const BUNDLE_DIRECTORY = path.join(__dirname, '../output/phone/_expo/static/js');

function readSourcePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(platform);
  const developmentPaths = findDevelopmentSources(sourcePaths);
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} sources, none from dev/, test/ or e2e/`);
}
