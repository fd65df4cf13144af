function babel(caller) {
  return [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'metro', platform: 'android', ...caller },
    },
  ];
}

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    'node_modules.+\\.[jt]sx?$': babel({ isNodeModule: true }),
    // Our code is compiled as it is for a phone, since what redraws depends on React Compiler.
    '\\.tsx?$': babel({ supportsReactCompiler: true }),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|@gorhom|standard-navigation|react-error-boundary|bible-passage-reference-parser))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // With a cold cache, a test may wait for much of React Native to be compiled.
  testTimeout: 180_000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-views.tsx'],
    },
  ],
};
