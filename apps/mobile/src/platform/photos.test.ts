import * as ImagePicker from 'expo-image-picker';
import fs from 'node:fs';
import path from 'node:path';

import { Paths, setAppContainer } from '../../test/nativeModules/expoFileSystem';
import { readImage, writeCachedImage } from '../../test/nativeModules/expoImageManipulator';
import { BLOCKED, DENIED, GRANTED } from '../../test/nativeModules/permissionResponses';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import type { PhotoSource } from '../personal/photoStore';
import { photos } from './photos';

jest.mock('expo-file-system', () => jest.requireActual('../../test/nativeModules/expoFileSystem'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../test/nativeModules/expoImageManipulator'),
);
jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);
const LARGE_IMAGE = JSON.stringify({ width: 3000, height: 4000 });

function createPickerResult(content: string): ImagePicker.ImagePickerResult {
  const uri = writeCachedImage('ImagePicker', content);
  return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
}

function setPickedImage(content: string) {
  picker.launchCameraAsync.mockImplementation(async () => createPickerResult(content));
  picker.launchImageLibraryAsync.mockImplementation(async () => createPickerResult(content));
}

async function pickFileName(source: PhotoSource = 'library') {
  const result = await photos.pickPhoto(source);
  if (result.status !== 'picked') throw new Error(`expected a photo, got ${result.status}`);
  return result.fileName;
}

beforeEach(() => {
  jest.resetAllMocks();
  setAppContainer(createTemporaryDirectory());
  picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  setPickedImage(LARGE_IMAGE);
});

describe('pickPhoto', () => {
  test.each(['camera', 'library'] as const)('stores a 512 px JPEG from the %s', async (source) => {
    const image = readImage(photos.getUri(await pickFileName(source)));
    expect(image).toEqual({ width: 512, height: 683, format: 'jpeg', compress: 0.7 });
  });

  test('does not enlarge a small image', async () => {
    setPickedImage(JSON.stringify({ width: 200, height: 100 }));
    expect(readImage(photos.getUri(await pickFileName()))).toMatchObject({ width: 200 });
  });

  test('asks for no permission to pick from the library', async () => {
    await pickFileName('library');
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a cancelled picker', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  test.each([
    [true, DENIED],
    [false, BLOCKED],
  ])('reports a denied camera with canAskAgain %s', async (canAskAgain, response) => {
    picker.requestCameraPermissionsAsync.mockResolvedValue(response);
    expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied', canAskAgain });
  });

  test('reports the storage permission that Android 9 denies inside the camera call', async () => {
    const error = Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
    picker.launchCameraAsync.mockRejectedValue(error);
    picker.getMediaLibraryPermissionsAsync.mockResolvedValue(BLOCKED);
    expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied', canAskAgain: false });
  });

  test('rejects when the device has no camera app', async () => {
    picker.launchCameraAsync.mockRejectedValue(new Error('Failed to resolve activity'));
    await expect(photos.pickPhoto('camera')).rejects.toThrow('Failed to resolve activity');
  });
});

describe('cached copies', () => {
  test('are deleted after a pick', async () => {
    await pickFileName();
    expect(Paths.cache.list()).toEqual([]);
  });

  test('are deleted when the image cannot be decoded', async () => {
    setPickedImage('not an image');
    await expect(photos.pickPhoto('library')).rejects.toThrow();
    expect(Paths.cache.list()).toEqual([]);
  });

  test('that a kill left are deleted when the photos are listed', async () => {
    writeCachedImage('ImagePicker', LARGE_IMAGE);
    writeCachedImage('ImageManipulator', LARGE_IMAGE);
    await photos.listFileNames();
    expect(Paths.cache.list()).toEqual([]);
  });

  test('of a pick in progress are kept when the photos are listed', async () => {
    picker.launchImageLibraryAsync.mockImplementation(async () => {
      const result = createPickerResult(LARGE_IMAGE);
      await photos.listFileNames();
      return result;
    });
    expect(await photos.pickPhoto('library')).toMatchObject({ status: 'picked' });
  });
});

describe('stored photos', () => {
  test('are none on a first launch', async () => {
    expect(await photos.listFileNames()).toEqual([]);
  });

  test('are deleted one at a time', async () => {
    const deletedFileName = await pickFileName();
    const keptFileName = await pickFileName();
    await photos.deletePhoto(deletedFileName);
    expect(await photos.listFileNames()).toEqual([keptFileName]);
  });

  test('can be deleted when already missing', async () => {
    await expect(photos.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });

  test('are found after an update moves the app container', async () => {
    const fileName = await pickFileName();
    const newContainer = path.join(createTemporaryDirectory(), 'moved');
    fs.renameSync(Paths.document.parentDirectory.path, newContainer);
    setAppContainer(newContainer);
    expect(readImage(photos.getUri(fileName))).toMatchObject({ width: 512 });
  });
});
