module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['TIEMLOC_API_URL', 'TIEMLOC_SENTRY_DSN'] }],
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
