import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './runExpo';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Basta/Info.plist';

const KEYS = {
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_SERVICES_JSON: './firebase.json',
  GOOGLE_SERVICES_PLIST: './firebase.plist',
};
const NO_KEYS = Object.fromEntries(Object.keys(KEYS).map((name) => [name, '']));

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'basta-prebuild-'));

/** Generates both native projects in a copy, because a prebuild also edits package.json. */
function prebuildProject(name: string, environment: Record<string, string>): void {
  const directory = path.join(outputDirectory, name);
  for (const entry of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  writeFileSync(path.join(directory, KEYS.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(path.join(directory, KEYS.GOOGLE_SERVICES_PLIST), '<plist><dict/></plist>');
  runExpo(['prebuild', '--no-install'], directory, environment);
}

function readOutput(name: string, filePath: string): string {
  return readFileSync(path.join(outputDirectory, name, filePath), 'utf8');
}

function findCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

beforeAll(() => {
  prebuildProject('with keys', KEYS);
  prebuildProject('without keys', NO_KEYS);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['with keys', 'without keys'])('a prebuild %s', (name) => {
  it('declares only the Android permissions in use', () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;

    expect(findCaptures(readOutput(name, ANDROID_MANIFEST), pattern)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the Android permissions that libraries add and the app does not use', () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"[^>]*"remove"/g;

    expect(findCaptures(readOutput(name, ANDROID_MANIFEST), pattern)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('declares only the iOS permissions in use', () => {
    expect(findCaptures(readOutput(name, INFO_PLIST), /NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      // expo-dev-client needs this one, and removes it from release builds.
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
  });

  it('translates the iOS permission prompts into Arabic', () => {
    const strings = readOutput(name, 'ios/Basta/Supporting/ar.lproj/InfoPlist.strings');

    expect(findCaptures(strings, /NS(\w+)UsageDescription"? = "\p{Script=Arabic}/gu)).toEqual([
      'Camera',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
  });
});

it.each([
  [ANDROID_MANIFEST, KEYS.GOOGLE_MAPS_ANDROID_API_KEY],
  [INFO_PLIST, KEYS.GOOGLE_MAPS_IOS_API_KEY],
  ['android/app/build.gradle', 'com.google.firebase.crashlytics'],
  ['ios/Basta/AppDelegate.swift', 'FirebaseApp.configure()'],
])('adds to %s the text %s only with keys', (filePath, expectedText) => {
  expect(readOutput('with keys', filePath)).toContain(expectedText);
  expect(readOutput('without keys', filePath)).not.toContain(expectedText);
});

it('declares a Maps key on Android even without one, so that a map does not crash the app', () => {
  expect(readOutput('without keys', ANDROID_MANIFEST)).toContain('com.google.android.geo.API_KEY');
});
