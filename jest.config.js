const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'color',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/screens/setUpNativeTests.ts'],
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
  };
}

function createNodeProject(displayName, testPattern) {
  return { ...sharedOptions, displayName, testEnvironment: 'node', testMatch: [testPattern] };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('logic', '<rootDir>/src/**/*.test.ts'),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('integration', '<rootDir>/test/**/*.test.ts'),
  ],
};
