const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, SQLite and the QR decoder are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
