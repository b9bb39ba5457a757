// React Native loads each component on first use. This makes react-native-web do the same.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
