const SET_UP = '<rootDir>/src/testing/jest';
const SCRIPT_FILES = '\\.[jt]sx?$';

/** Packages that ship ES modules, which Jest runs only after Babel has seen them. */
const ES_MODULES = [
  '@exodus/bytes',
  'd3-',
  'fit-file-parser/dist/profile',
  'internmap',
  'lucide-react-native',
  'mobx.*\\.esm\\.js',
].join('|');

/** Jest has no `import()` of its own, so Babel turns it into `require`. */
const babel = (options) => [
  'babel-jest',
  { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: [`${SET_UP}/everyTest.ts`],
};

const unit = {
  ...shared,
  displayName: 'unit',
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/bench'],
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': babel() },
  transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${ES_MODULES}))`],
};

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const transformer = babel(preset.transform[SCRIPT_FILES][1]);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', `${SET_UP}/nativeLibraries.ts`],
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, `${SET_UP}/animations.ts`, `${SET_UP}/views.ts`],
    transform: { [SCRIPT_FILES]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
  };
}

module.exports = {
  projects: [unit, phone('ios'), phone('android')],
  // The first test of a screen waits for Babel to compile React Native.
  testTimeout: 300_000,
};
