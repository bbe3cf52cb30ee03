const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { CodeGenerator, withDangerousMod } = require('expo/config-plugins');

/** Puts `lines` before the first line that matches `anchor`, in place of those of an earlier prebuild. */
const insert = (src, { tag, anchor, comment = '//' }, lines) =>
  CodeGenerator.mergeContents({ src, tag, anchor, comment, offset: 0, newSrc: lines.join('\n') }).contents;

/** R8 would strip or rename the classes that an SDK finds by their names. */
const withKeptPackages = (config, tag, packages) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      const rules = packages.flatMap((name) => [`-keep class ${name}.** { *; }`, `-dontwarn ${name}.**`]);
      writeFileSync(file, insert(readFileSync(file, 'utf8'), { tag, anchor: /^/, comment: '#' }, rules));
      return mod;
    },
  ]);

/** Applies `edit` to the text of the file that `withFile`, such as `withPodfile`, stands for. */
const withText = (config, withFile, edit) =>
  withFile(config, (mod) => {
    mod.modResults.contents = edit(mod.modResults.contents);
    return mod;
  });

module.exports = { insert, withKeptPackages, withText };
