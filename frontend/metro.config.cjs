const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// The browser's SQLite.
config.resolver.assetExts.push('wasm');

// A module is evaluated when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The About screen carries the licences. One accented name in a comment would double the script's size in memory.
config.transformer.minifierConfig.output.comments = false;

module.exports = config;
