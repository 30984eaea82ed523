import { createFileKeyValueStore } from '../../test/fileKeyValueStore';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { DEFAULT_SETTINGS, loadSettings } from './settings';

async function loadStored(json: string) {
  const store = createFileKeyValueStore(createTemporaryDirectory());
  await store.setItem('settings', json);
  return loadSettings(store);
}

test('settings stored by version 1.0.0 load whole', async () => {
  const json =
    '{"disclaimerAccepted":true,"wifiOnlyUpdates":false,"language":"ne","lastUsedFilters":{"provinceId":"4","categoryId":"fire"},"homeArea":{"provinceId":"4","districtId":"405","palikaId":"40504"}}';
  expect(await loadStored(json)).toEqual(JSON.parse(json));
});

test('an unreadable field takes its default and the others are kept', async () => {
  expect(await loadStored('{"disclaimerAccepted":true,"language":"xx","homeArea":7}')).toEqual({
    ...DEFAULT_SETTINGS,
    disclaimerAccepted: true,
  });
});
