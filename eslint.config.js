const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const app = (...folders) => folders.map((folder) => `src/${folder}`);
const mayNotImport = (target, from) => ({
  target,
  from,
  message: 'Imports run one way; see docs/architecture.md.',
});
const banImports = (group, message) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [{ regex: group, message, allowTypeImports: true }] },
  ],
});

module.exports = defineConfig(
  globalIgnores(['**/dist*/', '**/lib/', '**/.expo/', '.run/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: {
      'import/resolver': { typescript: { project: 'test/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            mayNotImport(['index.ts', 'src', 'domain', 'functions', 'admin'], ['dev', 'test', 'bench']),
            mayNotImport('domain', ['src', 'functions', 'admin']),
            mayNotImport('src', ['functions', 'admin']),
            mayNotImport('functions', ['src', 'admin']),
            mayNotImport('admin', 'src'),
            mayNotImport(app('screens'), app('navigation')),
            mayNotImport(app('hooks', 'contexts'), app('navigation', 'screens', 'components')),
            mayNotImport(app('services'), app('navigation', 'screens', 'components', 'hooks', 'contexts')),
            mayNotImport(
              app('components', 'theme', 'i18n', 'utils'),
              app('navigation', 'screens', 'hooks', 'contexts', 'services'),
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: banImports('^@?(react|expo|firebase)', 'domain/ is plain TypeScript.'),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**'],
    rules: banImports(
      '^(firebase|@react-native-async-storage|expo-location|expo-network)',
      'Only services touch Firebase, storage and the device.',
    ),
  },
  {
    files: ['src/services/**/*.{ts,tsx}'],
    rules: banImports(
      '^firebase/firestore',
      'Use loadFirestore(); a static import adds the SDK to the entry bundle.',
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
);
