module.exports = function babelConfig(api) {
  api.cache(true);
  return {
    presets: [
      [
        'babel-preset-expo',
        {
          jsxImportSource: 'nativewind',
          // zustand reads import.meta, which neither Hermes nor a classic web script can parse.
          unstable_transformImportMeta: true,
          // A component that the compiler skipped in silence would draw all of its children anew.
          'react-compiler': { panicThreshold: 'all_errors' },
          web: { lazyImports: () => true },
        },
      ],
      'nativewind/babel',
    ],
  };
};
