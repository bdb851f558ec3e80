import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_LONG_EDGE = 1600;
const JPEG_QUALITY = 0.8;

/** Writes a temporary JPEG within MAX_LONG_EDGE, never enlarged, and returns its URI. */
export async function compressImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size has the EXIF rotation applied, which a picker's reported size can lack.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_LONG_EDGE) {
    context.resize(width >= height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE });
  }
  const resized = await context.renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A decoded 12 megapixel image holds 48 MB of native memory until it is released.
    [original, resized, context].forEach((sharedObject) => sharedObject.release());
  }
}
