module.exports = function configureBabel(api) {
  // Jest's equivalent of Metro's inline requires: a test evaluates only the modules that it uses.
  const lazyImports = api.env('test') ? () => true : undefined;
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports }],
      'nativewind/babel',
    ],
    // Bundles only the Paper components that the app imports.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
