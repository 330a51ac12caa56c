/** Generates the native projects in a temporary directory, and checks what they ask users for. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = resolve(__dirname, '..');
const LANGUAGES = ['en', 'de', 'bs', 'es'];
const ANDROID_MAPS_KEY = 'sample-android-key';
const IOS_MAPS_KEY = 'sample-ios-key';

// Autolinked libraries add CAMERA, the notification permissions and network state at build time.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_CALENDAR',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_CALENDAR',
  // Requested only on Android 9 and earlier, for the camera.
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_BLOCKED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];
const EXPECTED_PURPOSE_KEYS = [
  // iOS 16 has no write-only calendar access, and shows this one.
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEBUG_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

function copyProject(outputDirectory: string): void {
  const trackedFiles = execFileSync('git', ['ls-files', '-z'], { cwd: PROJECT_ROOT }).toString();
  for (const path of trackedFiles.split('\0').filter(Boolean)) {
    cpSync(join(PROJECT_ROOT, path), join(outputDirectory, path));
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'));
}

function runPrebuild(outputDirectory: string): void {
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      GOOGLE_MAPS_ANDROID_API_KEY: ANDROID_MAPS_KEY,
      GOOGLE_MAPS_IOS_API_KEY: IOS_MAPS_KEY,
    },
  });
}

async function checkAndroid(outputDirectory: string): Promise<void> {
  const { readAndroidManifestAsync, getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
  const manifest = await readAndroidManifestAsync(
    join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const listPermissions = (isBlocked: boolean) =>
    (manifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  assert.deepEqual(listPermissions(false), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(listPermissions(true), EXPECTED_BLOCKED_PERMISSIONS);
  assert.equal(getMainApplicationMetaDataValue(manifest, 'isMonitoringTool'), 'child_monitoring');
  assert.equal(
    getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    ANDROID_MAPS_KEY,
  );
}

/** pattern captures a key and its value. */
function readEntries(text: string, pattern: RegExp): Record<string, string> {
  return Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));
}

function checkIos(outputDirectory: string): void {
  const readAppFile = (path: string) =>
    readFileSync(join(outputDirectory, 'ios/Porchlight', path), 'utf8');
  const infoPlist = readAppFile('Info.plist');
  const defaults = readEntries(infoPlist, /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g);
  delete defaults[DEBUG_PURPOSE_KEY];

  assert.deepEqual(Object.keys(defaults).sort(), EXPECTED_PURPOSE_KEYS);
  assert.match(infoPlist, /<key>UIBackgroundModes<\/key>\s*<array>[^]*?<string>location</);
  assert.match(infoPlist, /<key>UIAppFonts<\/key>\s*<array>\s*<string>Ionicons\.ttf</);
  assert.ok(readAppFile('AppDelegate.swift').includes(IOS_MAPS_KEY), 'the iOS maps key is missing');
  for (const language of LANGUAGES) {
    const text = readAppFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    const strings = readEntries(text, /^"?(\w+)"? = "(.+)";$/gm);
    assert.deepEqual(Object.keys(strings).sort(), EXPECTED_PURPOSE_KEYS, `keys of ${language}`);
    for (const key of EXPECTED_PURPOSE_KEYS) {
      const isEnglishText = strings[key] === defaults[key];
      assert.equal(isEnglishText, language === 'en', `${key} is wrong in ${language}`);
    }
  }
}

async function checkPrebuild(): Promise<void> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'porchlight-prebuild-'));
  try {
    copyProject(outputDirectory);
    runPrebuild(outputDirectory);
    await checkAndroid(outputDirectory);
    checkIos(outputDirectory);
    console.log('The native permissions and purpose strings are as expected.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkPrebuild();
