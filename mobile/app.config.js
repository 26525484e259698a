// What app.json can't say, because it depends on the build's settings.
const allowsHttp = process.env.ALLOW_HTTP === '1';
const sentry = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };

const buildProperties = {
  // For a demo on the local network. An Android release build refuses plain http otherwise.
  android: { usesCleartextTraffic: allowsHttp },
  // Built with Xcode 27, an app without the scene life cycle stops at launch.
  ios: { enableSceneSupport: true },
};

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    ['expo-build-properties', buildProperties],
    // The plugin uploads source maps, and fails a build that has nowhere to send them.
    ...(sentry.organization ? [['@sentry/react-native/expo', sentry]] : []),
  ],
});
