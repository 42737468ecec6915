/** In a browser, expo-image-manipulator saves to an object URL. */
async function consumeImageFile(uri) {
  try {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  } finally {
    URL.revokeObjectURL(uri);
  }
}

export const browserImageFiles = { consumeImageFile };
