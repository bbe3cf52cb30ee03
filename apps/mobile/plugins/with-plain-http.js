const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/** Release builds block http://, which a server on the LAN, a link to Grafana or a chart in a message may well use. */
module.exports = (config) => {
  config = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    // iOS ignores this beside any narrower key, such as the template's NSAllowsLocalNetworking.
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
    return mod;
  });
};
