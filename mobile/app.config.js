// What app.json can't say, because it depends on the build's settings.
const { ALLOW_HTTP, SENTRY_ORG, SENTRY_PROJECT } = process.env;

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    // For a demo on the local network. An Android release build refuses plain http otherwise.
    ['expo-build-properties', { android: { usesCleartextTraffic: ALLOW_HTTP === '1' } }],
    // The plugin uploads source maps, and fails a build that has nowhere to send them.
    ...(SENTRY_ORG
      ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
      : []),
  ],
});
