const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The directories that each directory must not import from. */
const FORBIDDEN_IMPORTS = {
  'src/domain': ['src/report', 'src/services', 'src/state', 'src/ui', 'src/features'],
  'src/report': ['src/services', 'src/state', 'src/features'],
  'src/services': ['src/report', 'src/state', 'src/ui', 'src/features'],
  'src/state': ['src/report', 'src/services/device', 'src/ui', 'src/features'],
  'src/ui': ['src/report', 'src/services', 'src/state', 'src/features'],
  'src/features': ['src/services/device', 'app'],
  app: ['src/services/device', 'dev', 'test'],
  src: ['dev', 'test', 'e2e'],
  'index.tsx': ['dev', 'test'],
};

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from }));

module.exports = defineConfig([
  globalIgnores(['output', 'dist', 'android', 'ios', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['app/**', 'src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'Alert'],
          message: 'Use Text, Touchable or useSheets from src/ui.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/report/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
  {
    files: ['dev/index.tsx', 'tailwind.config.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
