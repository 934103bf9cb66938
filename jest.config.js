// Inherited by the workers. A test that needs another zone calls `setTimeZone`.
process.env.TZ = 'Europe/London';

// Published as ES modules or as untranspiled source.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@notifee',
  'd3-',
  'internmap',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(apps/mobile|dev|bench)/dist/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/screens/**/*.test.tsx',
      '<rootDir>/apps/mobile/src/{device,lib}/**/*.test.{ts,tsx}',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupNative.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first render in a file transforms the whole app when the cache is cold.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/jest/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/{packages,apps/mobile/src/stores,test/properties,test/release}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
