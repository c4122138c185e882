module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, in which import() is unavailable.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
