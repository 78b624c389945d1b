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
  'config-plugins.js',
  'firebase-files.js',
  'react-native.config.js',
  'assets',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/ArClothing/Info.plist';
const APP_DELEGATE = 'ios/ArClothing/AppDelegate.swift';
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
    expoModules(platform) {
      const args = ['resolve', '--json', '--platform', platform];
      const { modules } = JSON.parse(runTool(folder, 'autolinking', args));
      return modules.map(({ packageName }) => packageName);
    },
    linked(platform) {
      const args = ['react-native-config', '--json', '--platform', platform];
      return Object.keys(JSON.parse(runTool(folder, 'autolinking', args)).dependencies);
    },
  };
}

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
const firebaseIn = (packages) => packages.filter((name) => name.includes('firebase'));

/** Firebase's plugin rewrites the same files, so these hold with and without it. */
function testIosLaunchAndSigning(getProject) {
  test('iOS starts through a scene', () => {
    const { read } = getProject();
    assert.match(read(INFO_PLIST), /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppScene/);
    assert.match(read(APP_DELEGATE), /AppDelegate: .*ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(read(APP_DELEGATE), /UIWindow\(frame|startReactNative/);
  });

  test('iOS asks for no entitlement, so a free Apple ID can sign it', () => {
    assert.doesNotMatch(getProject().read('ios/ArClothing/ArClothing.entitlements'), /<key>/);
  });
}

describe('without Firebase files or keys', () => {
  let project;
  before(() => void (project = prebuild({})));
  testIosLaunchAndSigning(() => project);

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

  test('Android needs the storage permission only up to version 10, whatever libraries say', () => {
    const [storage, ...others] = project
      .read(MANIFEST)
      .match(/<[^>]*WRITE_EXTERNAL_STORAGE[^>]*>/g);
    assert.match(storage, /android:maxSdkVersion="29"/);
    assert.match(storage, /tools:replace="android:maxSdkVersion"/);
    assert.deepEqual(others, []);
  });

  test('Android keeps its activity when the text or display size changes', () => {
    const [changes] = matches(
      project.read(MANIFEST),
      /MainActivity" android:configChanges="(.*?)"/g,
    );
    for (const change of ['fontScale', 'density', 'uiMode']) {
      assert.ok(changes.split('|').includes(change), change);
    }
  });

  test('both platforms stay light in dark mode', () => {
    const strings = project.read('android/app/src/main/res/values/strings.xml');
    assert.match(strings, /"expo_system_ui_user_interface_style"[^>]*>light</);
    assert.ok(project.expoModules('android').includes('expo-system-ui'));
    assert.match(project.read(INFO_PLIST), /UIUserInterfaceStyle<\/key>\s*<string>Light/);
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
    assert.doesNotMatch(project.read(APP_DELEGATE), /Firebase/);
  });
});

describe('with Firebase files and settings', () => {
  const env = { APP_ID: 'com.example.shop', EXPO_PUBLIC_GOOGLE_MAPS_KEY: 'maps-key' };
  let project;
  before(() => void (project = prebuild(FIREBASE_FILES, env)));
  testIosLaunchAndSigning(() => project);

  test('Crashlytics is linked and started on both platforms', () => {
    for (const packages of ['android', 'ios'].map(project.linked)) {
      assert.equal(firebaseIn(packages).length, 2);
    }
    assert.match(project.read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
    assert.match(project.read(APP_DELEGATE), /FirebaseApp\.configure/);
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
    // React Native's own call is for development only, and is left out of this bundle.
    assert.ok(bundle.includes('enablePromiseRejectionTracker'));
  });
}
