const resolve = require('react-native-worklets/jest/resolver');
const { BROWSER_ONLY, UNUSED, isAmong } = require('../../bundling/unusedModules');

const EMPTY = require.resolve('metro-runtime/src/modules/empty-module.js');

/** The tests run without the modules that a phone's bundle leaves out. */
module.exports = (request, options) => {
  const file = resolve(request, options);
  return isAmong([...UNUSED, ...BROWSER_ONLY], file) ? EMPTY : file;
};
