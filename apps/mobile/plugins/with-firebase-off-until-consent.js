const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** Left on, Firebase registers the phone as soon as the process starts, before the policy has been shown. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of SWITCHES) AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });
