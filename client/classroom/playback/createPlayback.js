import { getPageKey } from '@chalkbell/functions/shared/courseware';

import { createFileStore } from '../../files/fileStore.js';
import { watchStore } from '../watchStore.js';
import { getUrlBlock } from './pages.js';
import { createPlaybackCommands } from './playbackCommands.js';
import { startPlaybackListener } from './playbackListener.js';

const selectLessonId = state => state.lessonId;

/** Shared courseware: the store's `playback`, the lead's commands, and the playing file's URLs. */
export function createPlayback(context) {
  const fileStore = createFileStore(context.backend);
  context.onClose(watchStore(context.store, selectLessonId, () => startPlaybackListener(context)));

  async function getPageUrl({ fileKey, page, pageCount }) {
    const pages = getUrlBlock({ page, pageCount });
    const keys = pages.map(blockPage => getPageKey({ fileKey }, blockPage));
    const urls = await Promise.all(keys.map(fileStore.url));
    return urls[pages.indexOf(page)];
  }

  return { ...createPlaybackCommands(context), getPageUrl, watchFileUrl: fileStore.watchUrl };
}
