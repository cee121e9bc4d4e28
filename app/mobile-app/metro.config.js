const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The walking graph is a binary asset.
config.resolver.assetExts.push('bin');

// In a development bundle, `.env` files can override the API address that `npm run dev` sets.
// The Expo CLI still loads them into its own environment, where they have the lower priority.
config.resolver.blockList.push(/[\\/]\.env(\.[a-z.]+)?$/);

// Modules are evaluated on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
