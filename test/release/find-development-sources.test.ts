import { findDevelopmentSources } from '../../scripts/find-development-sources';

test.each([
  '/dev/samples/sample-patients.ts',
  '/test/fakes/fake-services.ts',
  '/e2e/support/app.ts',
  '/src/domain/time.test.ts',
])('reports %s', (sourcePath) => {
  expect(findDevelopmentSources(['/index.tsx', sourcePath])).toEqual([sourcePath]);
});

test('accepts app and library sources', () => {
  const sourcePaths = ['/index.tsx', '/src/services/device/sharing.ts', '/node_modules/a/dev/b.js'];
  expect(findDevelopmentSources(sourcePaths)).toEqual([]);
});

test('throws when the entry point is missing', () => {
  expect(() => findDevelopmentSources([])).toThrow('/index.tsx');
});
