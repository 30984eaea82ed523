/** expo-image-manipulator over files that hold an image's properties as JSON instead of pixels. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { convertUriToPath, Directory, File, Paths } from './expoFileSystem';

type Size = { width: number; height: number };

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** Writes where both image libraries do: under a random name, in a directory of the cache. */
export function writeCachedImage(directoryName: string, content: string) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, `${randomUUID()}.jpg`);
  fs.writeFileSync(file.path, content);
  return file.uri;
}

export function readImage(uri: string) {
  return JSON.parse(fs.readFileSync(convertUriToPath(uri), 'utf8'));
}

function createImageRef(size: Size) {
  return {
    ...size,
    saveAsync: async (options: object) => ({
      uri: writeCachedImage('ImageManipulator', JSON.stringify({ ...size, ...options })),
    }),
    release: jest.fn(),
  };
}

function manipulate(uri: string) {
  let targetWidth: number | undefined;
  return {
    resize({ width }: { width: number }) {
      targetWidth = width;
    },
    async renderAsync() {
      const source: Size = readImage(uri);
      const width = targetWidth ?? source.width;
      return createImageRef({ width, height: Math.round((source.height * width) / source.width) });
    },
    release: jest.fn(),
  };
}

export const ImageManipulator = { manipulate };
