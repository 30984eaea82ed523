import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickResult, PhotoSource } from '../personal/photoStore';

type ImagePickResult =
  { status: 'picked'; uri: string } | Exclude<PhotoPickResult, { status: 'picked' }>;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

/** Resolves to the URI of a full-size copy in the cache, which keeps its EXIF data. */
export async function pickImage(source: PhotoSource): Promise<ImagePickResult> {
  if (source === 'camera') return captureImage();
  // The system's photo picker runs outside the app and needs no permission.
  return convertResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

async function captureImage(): Promise<ImagePickResult> {
  const camera = await ImagePicker.requestCameraPermissionsAsync();
  if (!camera.granted) return { status: 'denied', canAskAgain: camera.canAskAgain };
  try {
    return convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    if (!isPermissionError(error)) throw error;
    // Below Android 10, `launchCameraAsync` also asks for write access to storage.
    const isWriteOnly = true;
    const storage = await ImagePicker.getMediaLibraryPermissionsAsync(isWriteOnly);
    return { status: 'denied', canAskAgain: storage.canAskAgain };
  }
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

function convertResult(result: ImagePicker.ImagePickerResult): ImagePickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', uri: result.assets[0].uri };
}
