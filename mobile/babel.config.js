module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest runs CommonJS, where import() has to become require().
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
