import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { runForEach } from '../concurrency.js';

const CONTENT_TYPE_BY_EXTENSION = {
  '.jpg': 'image/jpeg',
  '.m4a': 'audio/mp4',
  '.mp4': 'video/mp4',
};

/** Writes the converted files in `outputDirectory` under the prefix `fileKey`. */
export async function storeOutputs(fileStore, outputDirectory, fileKey) {
  await runForEach(await readdir(outputDirectory), async fileName => {
    const filePath = path.join(outputDirectory, fileName);
    const { size } = await stat(filePath);
    await fileStore.write({
      key: fileKey + fileName,
      body: createReadStream(filePath),
      contentType: CONTENT_TYPE_BY_EXTENSION[path.extname(fileName)],
      size,
    });
  });
}
