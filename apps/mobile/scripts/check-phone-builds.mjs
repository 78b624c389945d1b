import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const APP = fileURLToPath(new URL('..', import.meta.url));
const MODULES = join(APP, '../../node_modules');
const CONFIG = [
  'package.json',
  'app.config.ts',
  'firebase-files.js',
  'react-native.config.js',
  'assets',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/ArClothing/Info.plist';
const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

const scratch = fs.mkdtempSync(join(tmpdir(), 'ar-phone-'));
after(() => fs.rmSync(scratch, { recursive: true }));

function runTool(cwd, tool, args, env) {
  const settings = { APP_ID: '', EXPO_PUBLIC_GOOGLE_MAPS_KEY: '', EXPO_NO_DOTENV: '1', ...env };
  return execFileSync(process.execPath, [join(MODULES, 'expo/bin', tool), ...args], {
    cwd,
    env: { ...process.env, ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates both native projects in a copy, so that a developer's own files play no part. */
function prebuild(files, env) {
  const folder = fs.mkdtempSync(join(scratch, 'app-'));
  for (const name of CONFIG) fs.cpSync(join(APP, name), join(folder, name), { recursive: true });
  for (const [name, text] of Object.entries(files)) fs.writeFileSync(join(folder, name), text);
  fs.symlinkSync(MODULES, join(folder, 'node_modules'), 'junction');
  runTool(folder, 'cli', ['prebuild', '--no-install'], env);
  return {
    read: (path) => fs.readFileSync(join(folder, path), 'utf8'),
    linked(platform) {
      const args = ['react-native-config', '--json', '--platform', platform];
      return Object.keys(JSON.parse(runTool(folder, 'autolinking', args)).dependencies);
    },
  };
}

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
const firebaseIn = (packages) => packages.filter((name) => name.includes('firebase'));

describe('without Firebase files or keys', () => {
  let project;
  before(() => void (project = prebuild({})));

  test('Android asks only for the permissions that the app uses', () => {
    const asked = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
    assert.deepEqual(matches(project.read(MANIFEST), asked), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS explains each permission in our own words', () => {
    const plist = project.read(INFO_PLIST);
    assert.deepEqual(matches(plist, /<key>NS(\w+)UsageDescription</g), [
      'Camera',
      // For finding the development server; a release build strips it.
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
    assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/);
  });

  test('neither platform allows plain http to the internet in a release', () => {
    assert.doesNotMatch(project.read(MANIFEST), /usesCleartextTraffic="true"/);
    assert.match(project.read(INFO_PLIST), /NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  test('ML Kit is linked, and Firebase is not', () => {
    for (const packages of ['android', 'ios'].map(project.linked)) {
      assert.ok(packages.includes('@react-native-ml-kit/face-detection'));
      assert.deepEqual(firebaseIn(packages), []);
    }
    assert.doesNotMatch(project.read('android/app/build.gradle'), /google-services|crashlytics/);
    assert.doesNotMatch(project.read('ios/ArClothing/AppDelegate.swift'), /Firebase/);
  });
});

describe('with Firebase files and settings', () => {
  const env = { APP_ID: 'com.example.shop', EXPO_PUBLIC_GOOGLE_MAPS_KEY: 'maps-key' };
  let project;
  before(() => void (project = prebuild(FIREBASE_FILES, env)));

  test('Crashlytics is linked and started on both platforms', () => {
    for (const packages of ['android', 'ios'].map(project.linked)) {
      assert.equal(firebaseIn(packages).length, 2);
    }
    assert.match(project.read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
    assert.match(project.read('ios/ArClothing/AppDelegate.swift'), /FirebaseApp\.configure/);
    assert.match(project.read('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
    assert.match(project.read('ios/Podfile.properties.json'), /"ios.useFrameworks": "static"/);
  });

  test("the maps key, and the scheme that Google's sign-in returns to, are in place", () => {
    assert.match(project.read(MANIFEST), /geo\.API_KEY" android:value="maps-key"/);
    assert.match(project.read(MANIFEST), /android:scheme="com\.example\.shop"/);
    assert.match(project.read(INFO_PLIST), /<string>com\.example\.shop<\/string>/);
  });
});

test("one platform's Firebase file alone is refused, naming the other", () => {
  assert.throws(() => prebuild({ 'google-services.json': '{}' }), /GoogleService-Info\.plist/);
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle builds, with ML Kit and without the browser's detector`, () => {
    const output = join(scratch, platform);
    // Hermes ships no compiler for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    runTool(APP, 'cli', ['export', '--platform', platform, '--output-dir', output, ...flags]);
    const { fileMetadata } = JSON.parse(fs.readFileSync(join(output, 'metadata.json'), 'utf8'));
    const bundle = fs.readFileSync(join(output, fileMetadata[platform].bundle));
    assert.ok(bundle.includes('@react-native-ml-kit/face-detection'));
    assert.ok(!bundle.includes('/live/pose/'));
  });
}
