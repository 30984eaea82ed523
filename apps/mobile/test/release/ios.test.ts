import plist from '@expo/plist';
import fs from 'node:fs';
import path from 'node:path';

import { runPrebuild } from './prebuild';
import { findNativeFiles } from './productionPackages';

const ALLOWED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let targetDirectory: string;

beforeAll(() => {
  targetDirectory = path.join(runPrebuild('ios'), 'Guhar');
}, 180_000);

function readText(filePath: string) {
  return fs.readFileSync(path.resolve(targetDirectory, filePath), 'utf8');
}

function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

test('holds only the allowed usage descriptions', () => {
  const keys = Object.keys(readPlist('Info.plist')).filter((key) => /UsageDescription/.test(key));
  expect(keys.sort()).toEqual(ALLOWED_USAGE_DESCRIPTIONS);
});

test.each([...ALLOWED_USAGE_DESCRIPTIONS, 'CFBundleDisplayName'])('has %s in Nepali', (key) => {
  const strings = readText('Supporting/ne.lproj/InfoPlist.strings');
  expect(strings).toMatch(new RegExp(`${key}"? = "\\p{Script=Devanagari}`, 'u'));
});

test.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not declare %s', (key) => {
  expect(Object.keys(readPlist('Info.plist'))).not.toContain(key);
});

test('has no entitlements', () => {
  expect(Object.keys(readPlist('Guhar.entitlements'))).toEqual([]);
});

test('allows no cleartext traffic to the internet', () => {
  expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('lists the tel scheme, which the dialer queries after a rejection', () => {
  expect(readPlist('Info.plist').LSApplicationQueriesSchemes).toEqual(['tel']);
});

test('excludes the documents directory from backup before React Native starts', () => {
  expect(readText('AppDelegate.swift')).toMatch(
    /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});

test('excludes AsyncStorage from backup', () => {
  expect(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('turns over-the-air updates off', () => {
  expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
});

test('declares no tracking and no collection in its privacy manifest', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('links no library whose privacy manifest declares tracking or collection', () => {
  const manifestPaths = findNativeFiles(/\.xcprivacy$/);
  const collectingPaths = manifestPaths.filter((manifestPath) => {
    const manifest = readPlist(manifestPath);
    return manifest.NSPrivacyTracking || manifest.NSPrivacyCollectedDataTypes?.length > 0;
  });
  expect(manifestPaths).not.toEqual([]);
  expect(collectingPaths).toEqual([]);
});
