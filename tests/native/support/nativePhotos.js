// Stand-ins for the native sides of taking and encoding a photo. A "JPEG" here is the JSON of the
// picture's size and of the options that it was saved with.
import { randomUUID } from 'node:crypto';

/** The contents of the device's cache, by URI. */
export const cacheFiles = new Map();

export const takePictureAsync = jest.fn(async () => ({ width: 3024, height: 4032 }));

function manipulate(picture) {
  let size = { width: picture.width, height: picture.height };
  const context = {
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      async saveAsync(options) {
        const uri = `file:///cache/ImageManipulator/${randomUUID()}.jpg`;
        cacheFiles.set(uri, Buffer.from(JSON.stringify({ ...size, ...options })));
        return { uri };
      },
    }),
  };
  return context;
}

export const expoImageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};

class File {
  constructor(uri) {
    this.uri = uri;
  }

  bytesSync() {
    return cacheFiles.get(this.uri);
  }

  delete() {
    cacheFiles.delete(this.uri);
  }
}

class Directory {
  constructor(parentUri, name) {
    this.fileUris = [...cacheFiles.keys()].filter(uri => uri.startsWith(`${parentUri}/${name}/`));
    this.exists = this.fileUris.length > 0;
  }

  delete() {
    this.fileUris.forEach(uri => cacheFiles.delete(uri));
  }
}

export const expoFileSystem = { Directory, File, Paths: { cache: 'file:///cache' } };
