const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  'lucide-react-native',
  'firebase',
  '@firebase',
  '@exodus/bytes',
  'saxen',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatbush',
  'flatqueue',
  'lineclip',
  'd3-',
  'internmap',
  'magvar',
  'suncalc',
];

function createProject(platform) {
  const presetTransform = require(`jest-expo/${platform}/jest-preset`).transform;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/dev/testing/jest/environment.js',
    resolver: '<rootDir>/dev/testing/jest/resolver.js',
    transform: { '\\.mjs$': presetTransform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  maxWorkers: '100%',
  // React Query keeps a garbage-collection timer for each finished request.
  forceExit: true,
};
