const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves the QR decoder itself, so that nothing is loaded from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
