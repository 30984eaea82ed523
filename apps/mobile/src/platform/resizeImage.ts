import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_WIDTH_PIXELS = 512;
const JPEG_QUALITY = 0.7;

/** Encodes a JPEG copy without EXIF data into the cache, and resolves to its URI. */
export async function resizeImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // Decode to measure: the picker reports a width of 0 when the system gives it none.
    const original = await context.renderAsync();
    if (original.width > MAX_WIDTH_PIXELS) context.resize({ width: MAX_WIDTH_PIXELS });
    original.release();

    const resized = await context.renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    resized.release();
    return uri;
  } finally {
    context.release();
  }
}
