// These packages ship ES modules, JSX or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@node-projects',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'clipper2-ts',
  'earcut',
  'flatqueue',
  'iconv-lite',
  'immer',
  'nanoid',
  'quickselect',
  'rbush',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/converter'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  transform: {
    'acad-ts/dist/index\\.js$': '<rootDir>/test/setup/acadTransformer.js',
    '\\.(m?js|jsx|ts|tsx)$': 'babel-jest',
  },
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpCore.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'ui',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/test/setup/setUpUi.ts',
      ],
    },
  ],
};
