function babel(caller) {
  return [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', ...caller } },
  ];
}

function compiledFor(platform) {
  return {
    roots: ['<rootDir>/src', '<rootDir>/scripts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro takes its source too. Its published build has a syntax error.
      '^react-native-vision-camera-ocr-plus$': 'react-native-vision-camera-ocr-plus/src/index.ts',
    },
    transform: {
      'node_modules.+\\.[jt]sx?$': babel({ platform, isNodeModule: true }),
      // Our code is compiled as it is for a phone, since what redraws depends on React Compiler.
      '\\.tsx?$': babel({ platform, supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|@gorhom|standard-navigation|react-error-boundary|bible-passage-reference-parser))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function phone(platform, testMatch) {
  return {
    ...compiledFor(platform),
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-views.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/native/install.ts'],
  };
}

module.exports = {
  // With a cold cache, a test may wait for much of React Native to be compiled.
  testTimeout: 180_000,
  projects: [
    {
      ...compiledFor('android'),
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
    },
    phone('android', ['**/*.test.tsx', '**/*.phone.test.ts']),
    phone('ios', ['**/*.phone.test.ts?(x)']),
  ],
};
