import { PHOTO_JPEG_QUALITY, PHOTO_MAX_DIMENSION_PX } from '@chalkbell/functions/shared/inspection';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

function getReducedSize({ width, height }) {
  const scale = Math.min(1, PHOTO_MAX_DIMENSION_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/**
 * Resolves to the JPEG bytes of `picture`, an image reference or a data URI. Only pixels are encoded,
 * so no EXIF or location data remains. `consumeImageFile(uri)` reads the saved file and deletes it.
 */
export async function encodePhoto(picture, consumeImageFile) {
  const context = ImageManipulator.manipulate(picture);
  let original;
  let reduced;
  try {
    // Its size is known only once the manipulator has turned the picture upright.
    original = await context.renderAsync();
    reduced = await context.resize(getReducedSize(original)).renderAsync();
    const saved = await reduced.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return await consumeImageFile(saved.uri);
  } finally {
    // A full-size bitmap takes tens of megabytes that the garbage collector does not see.
    for (const nativeObject of [reduced, original, context, picture]) nativeObject?.release?.();
  }
}
