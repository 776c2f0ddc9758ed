const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

/** Packages that ship ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@exodus/bytes',
  'uuid',
  'linkedom',
  'cssomnom',
  'htmlparser2',
  'css-select',
  'css-what',
  'nth-check',
  'boolbase',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
];

function createProject({ watchPlugins, ...preset }, displayName, testMatch) {
  return {
    ...preset,
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/support/jest-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // Metro bundles these from source, where Babel can compile their worklets.
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/setup-text-decoding.js'],
    clearMocks: true,
  };
}

// Screen tests end in .tsx and run once for each platform.
const SCREEN_TESTS = ['<rootDir>/test/**/*.test.tsx'];
const screenSetup = { setupFilesAfterEnv: ['<rootDir>/test/support/setup-screens.ts'] };

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject(iosPreset, 'unit', ['<rootDir>/test/**/*.test.ts']),
    { ...createProject(iosPreset, 'ios', SCREEN_TESTS), ...screenSetup },
    { ...createProject(androidPreset, 'android', SCREEN_TESTS), ...screenSetup },
  ],
};
