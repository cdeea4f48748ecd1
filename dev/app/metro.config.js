const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR decoder is served as a file, like a font.
config.resolver.assetExts.push('wasm');

module.exports = config;
