module.exports = {
  presets: ['babel-preset-expo'],
  // React Native loads each component on first use. This makes react-native-web do the same.
  overrides: [
    {
      test: (filePath) => filePath?.includes('react-native-web'),
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
