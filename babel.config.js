if (process.env.NODE_ENV === 'production' && !process.env.API_BASE_URL?.startsWith('https://')) {
  throw new Error("A release bundle needs API_BASE_URL set to the server's https:// address.");
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: './index.js',
      plugins: [['transform-inline-environment-variables', {include: ['API_BASE_URL']}]],
    },
  ],
};
