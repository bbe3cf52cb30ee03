const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER = 'com.google.mlkit.common.internal.MlKitInitProvider';

/**
 * This provider would start ML Kit with the process, before the policy has been shown. The scanner starts it instead,
 * through modules/ml-kit-starter.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.provider?.filter(({ $ }) => $['android:name'] !== PROVIDER) ?? [];
    const removal = {
      'android:name': PROVIDER,
      'android:authorities': '${applicationId}.mlkitinitprovider',
      'tools:node': 'remove',
    };
    application.provider = [...others, { $: removal }];
    return mod;
  });
