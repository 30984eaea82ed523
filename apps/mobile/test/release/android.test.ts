import { AndroidConfig, XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { runPrebuild } from './prebuild';
import { findNativeFiles } from './productionPackages';

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

let mainDirectory: string;
let appManifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
  mainDirectory = path.join(runPrebuild('android'), 'app/src/main');
  appManifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
}, 180_000);

function listPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest) {
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map((element) => element.$);
}

function readResource(relativePath: string) {
  return fs.readFileSync(path.join(mainDirectory, 'res', relativePath), 'utf8');
}

test("holds only the allowed permissions once the libraries' manifests are merged", async () => {
  const libraryManifests = await Promise.all(
    findNativeFiles(/src\/(main|release)\/AndroidManifest\w*\.xml$/).map(readAndroidManifestAsync),
  );
  const declared = [appManifest, ...libraryManifests].flatMap(listPermissions);
  const merged = new Set(declared.map((permission) => permission['android:name']));
  for (const permission of listPermissions(appManifest)) {
    if (permission['tools:node'] === 'remove') merged.delete(permission['android:name']);
  }
  expect([...merged].sort()).toEqual(ALLOWED_PERMISSIONS);
});

test('limits the storage permission to Android 9 and earlier', () => {
  expect(listPermissions(appManifest)).toContainEqual({
    'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  });
});

test('turns cloud backup off', () => {
  expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
  const resource = getMainApplicationOrThrow(appManifest).$['android:dataExtractionRules'];
  const rules = await XML.parseXMLAsync(readResource(`${resource?.replace('@', '')}.xml`));
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));
  expect(rules).toHaveProperty(['data-extraction-rules', section], [{ exclude }]);
});

test('allows no cleartext traffic', () => {
  const application = getMainApplicationOrThrow(appManifest);
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
});

test('turns over-the-air updates off', () => {
  expect(getMainApplicationMetaDataValue(appManifest, 'expo.modules.updates.ENABLED')).toBe(
    'false',
  );
});

test('opts out of forced dark mode', () => {
  expect(readResource('values/styles.xml')).toMatch(/"android:forceDarkAllowed"[^>]*>false</);
});

test('names the app in Nepali', () => {
  expect(readResource('values-b+ne/strings.xml')).toContain('name="app_name">"गुहार"<');
});
