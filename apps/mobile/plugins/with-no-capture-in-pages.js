const { readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withAppBuildGradle, withDangerousMod } = require('expo/config-plugins');
const { insert, withText } = require('./edits.js');

const SOURCE = 'src/main/java/com/reactnativecommunity/webview/RNCWebChromeClient.java';
const METHOD = /(public void onPermissionRequest\(final PermissionRequest request\) \{\n)[^]*?(\n {4}\}\n)/;
const REFUSAL = 'request.deny(); // Multipush: pages get no camera or microphone';

function patchLibrary(mod) {
  const library = path.dirname(
    require.resolve('react-native-webview/package.json', { paths: [mod.modRequest.projectRoot] }),
  );
  const file = path.join(library, 'android', SOURCE);
  const source = readFileSync(file, 'utf8');
  if (!METHOD.test(source)) throw new Error(`${file} has changed: see how it now answers onPermissionRequest`);
  // A package manager may share the file with other projects through a hard link.
  rmSync(file);
  writeFileSync(file, source.replace(METHOD, `$1        ${REFUSAL}$2`));
  return mod;
}

/**
 * On Android, react-native-webview gives any page the camera once the app holds that permission, as it does after one
 * QR scan, and has no setting against it. So its source is patched, and Gradle stops if an install has undone that.
 */
module.exports = (config) =>
  withText(withDangerousMod(config, ['android', patchLibrary]), withAppBuildGradle, (script) =>
    insert(script, { tag: 'no-capture', anchor: /^android \{/ }, [
      `if (!project(':react-native-webview').file('${SOURCE}').text.contains('${REFUSAL}')) {`,
      "    throw new GradleException('react-native-webview is not patched: run npx expo prebuild again')",
      '}',
    ]),
  );
