module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['./__tests__/support/importAsRequire.js'] } },
};
