const { withAppBuildGradle } = require('expo/config-plugins');

const PLACEHOLDERS = /\nandroid\.defaultConfig\.manifestPlaceholders \+= \[JPUSH_.*\n/;

/** Fills the blanks in the manifest of JPush's SDK. */
module.exports = (config, { appKey }) =>
  withAppBuildGradle(config, (mod) => {
    const values = `JPUSH_APPKEY: '${appKey}', JPUSH_CHANNEL: 'default', JPUSH_PKGNAME: '${config.android.package}'`;
    const script = mod.modResults.contents.replace(PLACEHOLDERS, '');
    mod.modResults.contents = `${script}\nandroid.defaultConfig.manifestPlaceholders += [${values}]\n`;
    return mod;
  });
