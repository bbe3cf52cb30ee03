const { cpSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, IOSConfig, withAndroidManifest, withXcodeProject } = require('expo/config-plugins');

const RECEIVER = 'multipush.NotificationPictures';
const EXTENSION = 'NotificationService';
const [SOURCE, PLIST] = [`${EXTENSION}.swift`, `${EXTENSION}-Info.plist`];

function copy({ modRequest }, files, folder) {
  if (modRequest.introspect) return;
  for (const file of files)
    cpSync(
      path.join(__dirname, 'notification-pictures', file),
      path.join(modRequest.platformProjectRoot, folder, file),
    );
}

function addReceiver(mod) {
  copy(mod, ['NotificationPictures.kt'], 'app/src/main/java/multipush');
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  const action = [{ $: { 'android:name': 'expo.modules.notifications.NOTIFICATION_EVENT' } }];
  application.receiver = [
    ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER),
    { $: { 'android:name': RECEIVER, 'android:exported': 'false' }, 'intent-filter': [{ action }] },
  ];
  return mod;
}

function addExtension(mod) {
  copy(mod, [SOURCE, PLIST], EXTENSION);
  const project = mod.modResults;
  if (project.pbxGroupByName(EXTENSION)) return mod;

  const group = project.addPbxGroup([SOURCE, PLIST], EXTENSION, EXTENSION);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
  // Without these sections, the app is silently not made to depend on the new target.
  for (const section of ['PBXTargetDependency', 'PBXContainerItemProxy']) project.hash.project.objects[section] ??= {};
  const target = project.addTarget(EXTENSION, 'app_extension', EXTENSION, `${mod.ios.bundleIdentifier}.${EXTENSION}`);
  project.addBuildPhase([SOURCE], 'PBXSourcesBuildPhase', 'Sources', target.uuid);

  // Xcode finds a cycle if the extension is embedded after a script that reads the finished app.
  const { buildPhases } = project.getFirstTarget().firstTarget;
  buildPhases.splice(buildPhases.findIndex(({ comment }) => comment === 'Resources') + 1, 0, buildPhases.pop());

  const { buildConfigurationList } = target.pbxNativeTarget;
  for (const [, each] of IOSConfig.XcodeUtils.getBuildConfigurationsForListId(project, buildConfigurationList)) {
    Object.assign(each.buildSettings, {
      GENERATE_INFOPLIST_FILE: 'YES',
      INFOPLIST_KEY_CFBundleDisplayName: `"${mod.name}"`,
      MARKETING_VERSION: IOSConfig.Version.getVersion(mod),
      CURRENT_PROJECT_VERSION: IOSConfig.Version.getBuildNumber(mod),
      SWIFT_VERSION: '5.0',
      TARGETED_DEVICE_FAMILY: '"1,2"',
    });
  }
  return mod;
}

/** expo-notifications shows no picture for a push through APNs, or for one of data alone through FCM. */
module.exports = (config) => withXcodeProject(withAndroidManifest(config, addReceiver), addExtension);
