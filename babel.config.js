module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@api': './src/api',
          '@app': './src/app',
          '@assets': './assets',
          '@components': './src/components',
          '@features': './src/features',
          '@services': './src/services',
          '@testing': './src/testing',
          '@utils': './src/utils',
        },
      },
    ],
    './scripts/inlineBuildSettings',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
