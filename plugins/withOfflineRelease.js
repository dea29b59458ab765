const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// What Expo's template and libraries declare. USB access needs no manifest permission.
const UNNEEDED = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const removal = (name) =>
  `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`;

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
${UNNEEDED.map(removal).join('\n')}
</manifest>
`;

/** Takes every permission from release builds only: development builds need the network. */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'AndroidManifest.xml'), MANIFEST);
      return mod;
    },
  ]);
};
