const { readdirSync } = require('node:fs');
const { builtinModules } = require('node:module');
const path = require('node:path');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each folder may import only those after it. */
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'platform', 'theme', 'lib'];
const ENTRY_FILES = ['index.ts', 'App.tsx'];
/** Each folder of lib/ may import only those before it. */
const LIB_ORDER = 'util geo storage model events settings tsunami catalog map sources watchlist alerts sync'.split(' ');
const libFolders = readdirSync(path.join(__dirname, 'lib'));

const zones = [
  ...LAYERS.map((layer, depth) => ({
    target: layer,
    from: [...ENTRY_FILES, ...LAYERS.slice(0, depth)],
    message: `Imports point one way: ${LAYERS.join(' -> ')}.`,
  })),
  // A folder that has no place in the order can neither import the others nor be imported by them.
  ...libFolders.map((folder) => ({
    target: `lib/${folder}`,
    from: 'lib',
    except: [folder, ...LIB_ORDER.slice(0, Math.max(0, LIB_ORDER.indexOf(folder)))].map((name) => `./${name}`),
    message: `A folder of lib/ imports only those before it: ${LIB_ORDER.join(', ')}.`,
  })),
  { target: [...ENTRY_FILES, ...LAYERS], from: ['test', 'dev'], message: 'The app ships without test/ and dev/.' },
  { target: 'components/ui', from: 'components', except: ['./ui'], message: 'components/ui knows no hazards.' },
  { target: 'components/ui', from: 'stores', message: 'components/ui knows no hazards.' },
  { target: 'components/ui', from: 'lib', except: ['./util'], message: 'components/ui knows no hazards.' },
];

module.exports = defineConfig([
  globalIgnores(['.build', '.expo', 'android', 'coverage', 'dist', 'expo-env.d.ts', 'ios', 'test-results']),
  expo,
  {
    // tsc checks what packages export. Parsing them again would take most of the run.
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // A schema and its type share a name, and tsc catches real clashes.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?(react|expo)($|[-/])|@rneui/|@tanstack/react-|zustand($|/react))',
              message: 'lib/ is plain TypeScript: no React or Expo.',
            },
            { regex: `^(node:.+|${builtinModules.join('|')})$`, message: 'lib/ runs on phones, which have no Node.' },
          ],
        },
      ],
    },
  },
  { files: ['dev/**'], rules: { 'no-console': 'off' } },
  {
    // These run in Node, where process.env is a real object.
    files: ['dev/**', '*.config.*'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A relaunch under Jest loads the app's modules afresh, which only `require` can do.
  { files: ['test/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
