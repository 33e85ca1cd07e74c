const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// The browser's SQLite.
config.resolver.assetExts.push('wasm');

// A module is evaluated when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
