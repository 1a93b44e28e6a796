module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Leaves the Paper components that we don't use out of a release.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
