const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves the QR decoder itself, so that nothing is loaded from a CDN.
config.resolver.assetExts.push('wasm');

// A module is evaluated on its first use, not at start-up. createApp.tsx imports the exceptions.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Babel inlines the address, so a build that reused another's cache would call the other's server.
config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
