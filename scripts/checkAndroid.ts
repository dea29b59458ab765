// What can be checked of the Android app without its SDK: the bundle, the manifest, the linking.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const scratch = mkdtempSync(join(tmpdir(), 'android-check-'));
const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');
const node = (...args: string[]): string =>
  execFileSync(process.execPath, args, { encoding: 'utf8' });

function checkBundle(): void {
  const output = join(scratch, 'bundle');
  // Hermes's compiler has no build for Arm hosts.
  const flags = ['--source-maps', ...(process.arch === 'x64' ? [] : ['--no-bytecode'])];
  node('scripts/expo.mjs', 'export', '--platform', 'android', '--output-dir', output, ...flags);
  const folder = join(output, '_expo/static/js/android');
  const [map] = readdirSync(folder).filter((name) => name.endsWith('.map'));
  const { sources, sourcesContent } = JSON.parse(read(folder, map)) as Record<string, string[]>;
  assert.ok(sources.some((path) => path.endsWith('modules/usb-serial/index.ts')));
  // Reanimated imports web files of its own on every platform, so those pass.
  const unwanted =
    /^\/testkit\/|^\/src\/.*(standIn|\.demo\.|\.web\.)|node_modules\/react-(native-web|dom)\//;
  const notInHermes = /\.(toSorted|toReversed|toSpliced)\(/;
  assert.ok(sources.some((path) => path.startsWith('/src/')));
  assert.deepEqual(
    sources.filter((path, index) => unwanted.test(path) || notInHermes.test(sourcesContent[index])),
    [],
  );
}

function checkLinking(): void {
  const cli = require.resolve('expo/bin/autolinking');
  assert.match(
    node(cli, 'resolve', '--platform', 'android', '--json'),
    /usbserial\.UsbSerialModule/,
  );
}

/** In a copy, so that a developer's own android folder is left alone. */
function checkManifests(): void {
  for (const entry of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(entry, join(scratch, entry), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
  node('scripts/expo.mjs', 'prebuild', scratch, '--platform', 'android', '--no-install');

  const source = join(scratch, 'android/app/src');
  const manifest = read(source, 'main/AndroidManifest.xml');
  for (const expected of [
    /<uses-feature android:name="android.hardware.usb.host"/,
    /<action android:name="android.hardware.usb.action.USB_DEVICE_ATTACHED"/,
    /USB_DEVICE_ATTACHED" android:resource="@xml\/device_filter"/,
    /android:launchMode="singleTask"/,
    /android:screenOrientation="landscape"/,
    /android:allowBackup="false"/,
    /android:supportsRtl="false"/,
  ]) {
    assert.match(manifest, expected);
  }
  assert.match(
    read(source, 'main/res/xml/device_filter.xml'),
    /vendor-id="4292" product-id="60000"/,
  );
  // Without these, Android 7 to 11 show the template's placeholder grid at launch.
  assert.match(read(source, 'main/res/values/styles.xml'), /parent="Theme\.SplashScreen"/);
  assert.match(read(source, 'main/res/values/colors.xml'), /splashscreen_background">#cc0000/);
  assert.match(read(scratch, 'android/build.gradle'), /jitpack\.io/);

  const release = read(source, 'release/AndroidManifest.xml');
  const permissions = manifest.match(/android\.permission\.\w+/g) ?? [];
  assert.ok(permissions.length > 0);
  for (const name of permissions) assert.ok(release.includes(`${name}" tools:node="remove"`), name);
}

try {
  checkBundle();
  checkLinking();
  checkManifests();
  console.log('The Android bundle, autolinking and manifests are as expected.');
} finally {
  rmSync(scratch, { recursive: true });
}
