const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
};

const onNode = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  moduleNameMapper,
  transform: { '\\.[jt]s$': '@swc/jest' },
  transformIgnorePatterns: ['node_modules/(?!(p-[a-z-]+|is-network-error|iconv-lite|supercluster|kdbush)/)'],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setUp.ts'],
  moduleNameMapper,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@?firebase|@iconify-icons|standard-navigation|p-retry|is-network-error|supercluster|kdbush))',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [...['domain', 'server', 'rules', 'bundles'].map(onNode), ...['ios', 'android'].map(onPhone)],
};
