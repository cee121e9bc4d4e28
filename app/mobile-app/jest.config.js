const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@tamagui',
  '@shopify/flash-list',
  'react-error-boundary',
  'supercluster',
  'kdbush',
  'flatbush',
  'flatqueue',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // This transformer keeps an asset's path, so that a test can tell two images apart.
    transform: { '/markers/.+\\.png$|\\.(bin|db)$': '<rootDir>/test/assetPathTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
