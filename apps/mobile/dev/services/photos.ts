import type { PhotoStore } from '../../src/personal/photoStore';
import { readControl } from '../controls';

const KEY_PREFIX = 'photo.';
const PHOTO_WIDTH = 512;
const JPEG_QUALITY = 0.7;

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function toResizedDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file, { resizeWidth: PHOTO_WIDTH, resizeQuality: 'high' });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** The browser's file chooser stands in for the camera and the library. */
export const photos: PhotoStore = {
  async pickPhoto() {
    const permission = readControl('photoPermission');
    if (permission !== 'granted') return { status: 'denied', canAskAgain: permission === 'denied' };
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    const fileName = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(KEY_PREFIX + fileName, await toResizedDataUrl(file));
    return { status: 'picked', fileName };
  },
  getUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? '',
  deletePhoto: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  listFileNames: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
};
