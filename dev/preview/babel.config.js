module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // React Native evaluates each of its components on first use. Its web port would evaluate all
      // of them as soon as a library requires its index.
      test: (filename) => /[\\/]react-native-web[\\/]dist[\\/]/.test(filename),
      presets: [
        ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
      ],
    },
  ],
};
