const SCRIPTS = '\\.[jt]sx?$';

function babelFor(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return [transformer, { ...options, plugins: [require.resolve('./test/app/importAsRequire.cjs')] }];
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: { [SCRIPTS]: babelFor(platform) },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
