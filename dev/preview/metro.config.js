const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('@rambla/mobile-app/metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = [...appConfig.resolver.assetExts, 'wasm'];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
