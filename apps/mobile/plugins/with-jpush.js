const { withAppBuildGradle } = require('expo/config-plugins');
const { insert, withKeptPackages, withText } = require('./edits.js');

/** Fills the blanks in the manifest of JPush's SDK. */
module.exports = (config, { appKey }) => {
  const values = `JPUSH_APPKEY: '${appKey}', JPUSH_CHANNEL: 'default', JPUSH_PKGNAME: '${config.android.package}'`;
  config = withText(config, withAppBuildGradle, (script) =>
    insert(script, { tag: 'jpush', anchor: /^dependencies \{/ }, [
      `android.defaultConfig.manifestPlaceholders += [${values}]`,
    ]),
  );
  return withKeptPackages(config, 'jpush', ['cn.jpush', 'cn.jiguang']);
};
