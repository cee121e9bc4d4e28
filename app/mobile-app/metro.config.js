const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The walking graph is a binary asset.
config.resolver.assetExts.push('bin');

// Modules are evaluated on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
