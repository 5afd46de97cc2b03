const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// The letter editor downloads any <img> in pasted markup and has no setting against it, which
// would tell a stranger's server who is writing. These edits take that out before it is compiled.
const EDITS = {
  android: {
    file: 'android/src/main/java/com/swmansion/enriched/common/spans/EnrichedImageSpan.kt',
    before: 'return AsyncDrawable(cleanPath)',
    after: 'return null // no remote images',
  },
  ios: {
    file: 'ios/interfaces/ImageAttachment.mm',
    before: 'if (!url) {',
    after: 'if (!url.isFileURL) { // no remote images',
  },
};

function editedSource(source, { file, before, after }) {
  if (source.includes(after)) return source;
  if (source.split(before).length !== 2) {
    throw new Error(
      `react-native-enriched-html changed how ${file} loads images: review the edit.`,
    );
  }
  return source.replace(before, after);
}

function editLibrary(edit) {
  const library = path.dirname(require.resolve('react-native-enriched-html/package.json'));
  const file = path.join(library, edit.file);
  // Replaced rather than written in place, since package stores share files through hard links.
  fs.writeFileSync(`${file}.edited`, editedSource(fs.readFileSync(file, 'utf8'), edit));
  fs.renameSync(`${file}.edited`, file);
}

module.exports = function withoutRemoteImages(config) {
  return Object.entries(EDITS).reduce(
    (result, [platform, edit]) =>
      withDangerousMod(result, [
        platform,
        (modConfig) => {
          editLibrary(edit);
          return modConfig;
        },
      ]),
    config,
  );
};
module.exports.EDITS = EDITS;
module.exports.editedSource = editedSource;
