/** Metro evaluates a module on first use (`inlineRequires`). This gives the app the same order under Jest. */
const lazyImportsOverride = {
  test: './src',
  exclude: /\.test\.tsx?$/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = function configureBabel(api) {
  const isJest = api.env('test');
  return { presets: ['babel-preset-expo'], overrides: isJest ? [lazyImportsOverride] : [] };
};
