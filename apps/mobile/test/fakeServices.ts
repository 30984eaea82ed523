import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { openNodeDatabase } from '../scripts/nodeDatabase';
import { DIRECTORY_ASSET_PATH } from '../scripts/paths';
import type { PermissionResult, Position } from '../src/location/types';
import type { PhotoPickResult, PhotoSource } from '../src/personal/photoStore';
import type { Dialer, Services } from '../src/platform/services';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFileKeyValueStore } from './fileKeyValueStore';
import { createTemporaryDirectory } from './temporaryDirectory';

export const POKHARA_POSITION: Position = {
  latitude: 28.20961,
  longitude: 83.98563,
  accuracyMeters: 12,
};

export function createFileDatabases(directory: string) {
  const directoryPath = path.join(directory, 'directory.db');
  return {
    openDirectory: async () => openNodeDatabase(directoryPath),
    openPersonal: async () => openNodeDatabase(path.join(directory, 'personal.db')),
    installBundledDirectory: jest.fn(async () => {
      for (const suffix of ['-wal', '-shm']) fs.rmSync(directoryPath + suffix, { force: true });
      fs.copyFileSync(DIRECTORY_ASSET_PATH, directoryPath);
    }),
  };
}

/** Every pick succeeds and writes a real file. */
export function createFilePhotoStore(directory: string) {
  const photoDirectory = path.join(directory, 'photos');
  fs.mkdirSync(photoDirectory, { recursive: true });
  return {
    pickPhoto: jest.fn(async (_source: PhotoSource): Promise<PhotoPickResult> => {
      const fileName = `${crypto.randomUUID()}.jpg`;
      fs.writeFileSync(path.join(photoDirectory, fileName), 'photo');
      return { status: 'picked', fileName };
    }),
    getUri: (fileName: string) => `file://${path.join(photoDirectory, fileName)}`,
    deletePhoto: async (fileName: string) =>
      fs.rmSync(path.join(photoDirectory, fileName), { force: true }),
    listFileNames: async () => fs.readdirSync(photoDirectory),
  };
}

/** A phone in airplane mode that keeps all its data, as real files, in `directory`. */
export function createFakeServices(directory = createTemporaryDirectory()) {
  const services = {
    // The name is reserved and never resolves; a test that goes online sets its own server.
    apiUrl: 'http://server.invalid',
    databases: createFileDatabases(directory),
    settingsStore: createFileKeyValueStore(directory),
    photos: createFilePhotoStore(directory),
    dialer: { dial: jest.fn<ReturnType<Dialer['dial']>, [string]>(async () => 'opened') },
    externalApps: {
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
      shareText: jest.fn(async (_text: string) => {}),
      copyText: jest.fn(async (_text: string) => {}),
    },
    position: {
      requestPermission: jest.fn(async (): Promise<PermissionResult> => 'granted'),
      getPosition: jest.fn(async () => POKHARA_POSITION),
    },
    geocoder: createFakeGeocoder(),
    network: { getState: jest.fn(async () => ({ isOnline: false, isWifi: false })) },
    device: {
      appVersion: '9.8.7',
      getLanguageCodes: jest.fn(() => ['en']),
      getFontScale: () => 1,
      createUuid: jest.fn((): string => crypto.randomUUID()),
      hideSplashScreen: jest.fn(),
    },
  } satisfies Services;
  return { ...services, directory };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
