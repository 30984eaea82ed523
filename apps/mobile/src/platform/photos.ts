import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from '../personal/photoStore';
import { deleteIfExists } from './files';
import { pickImage } from './pickImage';
import { resizeImage } from './resizeImage';

/** Where expo-image-picker and expo-image-manipulator write, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

let activePickCount = 0;

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

/** Does nothing during a pick, whose files are in the same directories. */
function deleteCachedImages(): void {
  if (activePickCount > 0) return;
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}

/** Resolves to the stored file's name, which the manipulator makes from a random UUID. */
async function storeImage(sourceUri: string): Promise<string> {
  const file = new File(await resizeImage(sourceUri));
  const photoDirectory = getPhotoDirectory();
  photoDirectory.create({ idempotent: true });
  await file.move(photoDirectory);
  return file.name;
}

export const photos: PhotoStore = {
  async pickPhoto(source) {
    activePickCount += 1;
    try {
      const result = await pickImage(source);
      if (result.status !== 'picked') return result;
      return { status: 'picked', fileName: await storeImage(result.uri) };
    } finally {
      activePickCount -= 1;
      deleteCachedImages();
    }
  },

  getUri: (fileName) => new File(getPhotoDirectory(), fileName).uri,

  async deletePhoto(fileName) {
    deleteIfExists(new File(getPhotoDirectory(), fileName));
  },

  async listFileNames() {
    // The app lists photos at start to remove orphans; a kill during a pick leaves these too.
    deleteCachedImages();
    const photoDirectory = getPhotoDirectory();
    return photoDirectory.exists ? photoDirectory.list().map((file) => file.name) : [];
  },
};
