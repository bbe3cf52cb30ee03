const { withPodfile, withProjectBuildGradle, withSettingsGradle } = require('expo/config-plugins');
const { insert, withKeptPackages, withText } = require('./edits.js');

// The module asks for whatever is newest.
const ANDROID_SDK = 'com.tencent.mm.opensdk:wechat-sdk-android:6.8.34';
const IOS_SDK = "pod 'WechatOpenSDK', '2.0.5'";

const tag = 'wechat-sdk';

/** Expo links every module that is installed, and would put WeChat's closed SDK in builds that have no use for it. */
module.exports = (config, { isLinked }) => {
  const excluded = isLinked ? '[]' : "['expo-native-wechat']";
  config = withText(config, withSettingsGradle, (script) =>
    insert(script, { tag, anchor: /^expoAutolinking\.useExpoModules/ }, [`expoAutolinking.exclude = ${excluded}`]),
  );
  config = withText(config, withPodfile, (podfile) =>
    insert(
      podfile.replace(/use_expo_modules!.*/, `use_expo_modules!(exclude: ${excluded})`),
      { tag, anchor: /use_expo_modules!/, comment: '#' },
      isLinked ? [`  ${IOS_SDK}`] : [],
    ),
  );
  if (!isLinked) return config;

  config = withText(config, withProjectBuildGradle, (script) =>
    insert(script, { tag, anchor: /^allprojects \{$/ }, [
      `allprojects { configurations.configureEach { resolutionStrategy.force '${ANDROID_SDK}' } }`,
    ]),
  );
  return withKeptPackages(config, tag, ['com.tencent.mm.opensdk', 'com.tencent.mm.sdk', 'com.tencent.wxop']);
};
