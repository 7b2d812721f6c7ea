const { compilerOptions } = require('./tsconfig.json');

const PACKAGES_TO_COMPILE = [
  '@gorhom',
  '@rapideditor',
  '@rneui',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'kdbush',
  'supercluster',
].join('|');

const aliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${folder.replace('*', '$1')}`,
  ]),
);

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.build|android|ios)/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/requireAssertions.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
};

const lib = {
  ...shared,
  displayName: 'lib',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{lib,dev}/**/*.test.ts'],
  moduleNameMapper: aliases,
  transform: { ...shared.transform, '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${PACKAGES_TO_COMPILE})/)`],
};

function phone(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/test/{screens,components,hooks,stores,platform,acceptance}/**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@platform/wiring$': '<rootDir>/test/standins/wiring.ts', ...aliases },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/jestSetup.js'],
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/test/support/precompile.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${PACKAGES_TO_COMPILE}|`),
    ),
  };
}

/** @type {import('jest').Config} */
module.exports = { projects: [lib, phone('ios'), phone('android')], testTimeout: 60_000 };
