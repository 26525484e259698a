// Runs `expo prebuild` on a scratch copy of the configuration, which needs no SDK, and checks what
// the two native projects would ask of a customer.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('..', import.meta.url));
// Inside the app, so that its packages resolve.
const scratch = join(app, 'dist/prebuild');
const require = createRequire(import.meta.url);

await rm(scratch, { recursive: true, force: true });
await mkdir(scratch, { recursive: true });
for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
  await cp(join(app, name), join(scratch, name), { recursive: true });
}
const template = require.resolve('expo/template.tgz');
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
  {
    cwd: scratch,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ALLOW_HTTP: '', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const manifest = await readFile(join(scratch, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
const plist = await readFile(join(scratch, 'ios/HomeDelivery/Info.plist'), 'utf8');
const delegate = await readFile(join(scratch, 'ios/HomeDelivery/AppDelegate.swift'), 'utf8');
await rm(scratch, { recursive: true });

const allOf = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

assert.deepEqual(
  allOf(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ],
);
assert.deepEqual(allOf(plist, /<key>NS(\w+)UsageDescription</g), [
  // Only iOS 16 asks, before it shows the form for a new event.
  'Calendars',
  'Camera',
  'LocalNetwork',
  'LocationWhenInUse',
  // Never asked for, but the App Store refuses an upload that links it without a text.
  'Motion',
  'PhotoLibrary',
]);
assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, 'a permission has a stock text');
assert.match(plist, /UIApplicationSceneManifest/, 'Xcode 27 requires the scene life cycle');
assert.match(delegate, /ExpoReactNativeFactoryProvider/, 'the scene could not start the app');
assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

const { scheme } = require('../app.json').expo;
assert.ok(manifest.includes(`android:scheme="${scheme}"`) && plist.includes(`>${scheme}<`));
console.log('Both native projects generate, and ask for no more than the app uses.');
