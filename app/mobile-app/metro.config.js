const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The walking graph is a binary asset.
config.resolver.assetExts.push('bin');

// In a development bundle, `.env` files can override the API address that `npm run dev` sets.
// The Expo CLI still loads them into its own environment, where they have the lower priority.
config.resolver.blockList.push(/[\\/]\.env(\.[a-z.]+)?$/);

// React Native's default transform. A named import is evaluated on first use instead of at launch,
// and Babel's CommonJS output loads faster and is smaller than that of Expo's import transform.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
