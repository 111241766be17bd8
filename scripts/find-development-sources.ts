const ENTRY_PATH = '/index.tsx';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|e2e)\/|^\/(app|src)\/.*\.test\.tsx?$/;

/**
 * Returns the development and test files among the `sources` of a source map. Throws without the
 * entry point, because an empty map or another path format would otherwise pass.
 */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  if (!sourcePaths.includes(ENTRY_PATH)) throw new Error(`sourcePaths lacks ${ENTRY_PATH}`);
  return sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
}
