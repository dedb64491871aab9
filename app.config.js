const { version } = require('./package.json');

/** Adds to app.json what differs by build: only a development build may use plain http, on the Wi-Fi. */
module.exports = ({ config }) => {
  const development = process.env.APP_VARIANT === 'development';
  const NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: development };
  return {
    ...config,
    version,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, NSAppTransportSecurity } },
    plugins: [
      ...config.plugins,
      ['expo-build-properties', { android: { usesCleartextTraffic: development } }],
      ['expo-dev-client', { addGeneratedScheme: development }],
    ],
  };
};
