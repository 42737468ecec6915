import { logError } from '@chalkbell/client/logger';
import { Directory, File, Paths } from 'expo-file-system';

/** Deletes the photo that remains if the app was killed between saving and reading it. */
function deleteLeftoverImages() {
  try {
    const directory = new Directory(Paths.cache, 'ImageManipulator');
    if (directory.exists) directory.delete();
  } catch (error) {
    logError('Deleting leftover photos failed', error);
  }
}

/** Synchronous, so that the file is gone before the app can be suspended. */
function consumeImageFile(uri) {
  const file = new File(uri);
  try {
    return file.bytesSync();
  } finally {
    file.delete();
  }
}

/** The phone's `consumeImageFile` service. expo-image-manipulator can encode only to a file. */
export function preparePhoneImageFiles() {
  deleteLeftoverImages();
  return { consumeImageFile };
}
