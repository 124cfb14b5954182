module.exports = function babelConfig(api) {
  api.cache(true);
  return {
    presets: [
      // zustand reads import.meta, which neither Hermes nor a classic web script can parse.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
