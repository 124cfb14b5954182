const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@rnmapbox',
  'nativewind',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    setupFiles: [...preset.setupFiles, require.resolve('react-native-gesture-handler/jestSetup')],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/empty-stylesheet.js',
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
