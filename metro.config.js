const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');

module.exports = config;
