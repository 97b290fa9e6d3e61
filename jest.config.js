const iosPreset = require('jest-expo/ios/jest-preset');

// A zone with daylight saving time, so that date arithmetic is tested across its changes.
process.env.TZ = 'Europe/Berlin';

const ESM_PACKAGES = ['@noble', '@scure', 'd3-', 'internmap', 'p-timeout', 'uuid'];
const NATIVE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@?firebase',
  '@rn-primitives',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output/', '<rootDir>/functions/build/'],
  // A global lookup is slow inside Jest's sandbox, and the signal processing calls Math per sample.
  sandboxInjectedGlobals: ['Math'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // On a cold cache, the first acceptance test of a file waits for Babel to transform the whole app.
  testTimeout: 600_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{lib,dev,bench,functions/src}/**/*.test.ts']),
    createNodeProject('emulator', ['<rootDir>/tests/emulator/**/*.test.ts']),
    createNodeProject('e2e', ['<rootDir>/tests/e2e/**/*.test.ts']),
    {
      ...sharedOptions,
      displayName: 'acceptance',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{tests/acceptance,components,lib}/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAcceptance.ts'],
      transform: {
        '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'],
        '\\.css$': '<rootDir>/tests/support/emptyTransform.js',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
        ...iosPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
