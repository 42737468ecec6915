import { getMediaState } from '@chalkbell/client/classroom/playback/position';
import { expect } from '@playwright/test';

import { readDocument } from '../../support/index.js';
import { getButton, getDialog } from './locators.js';

const MAX_POSITION_SPREAD_SEC = 0.5;

export async function pickFile(page, name) {
  await getButton(page, 'Courseware').tap();
  await getDialog(page, 'Courseware').getByRole('button', { name }).tap();
  await expect(getDialog(page, 'Courseware')).toBeHidden();
}

/** The image inside the WebView's stand-in. */
export function getPageImage(page) {
  return page.getByTestId('page-viewer').contentFrame().locator('img');
}

export function getMediaElement(page) {
  return page.getByTestId('courseware').locator('video');
}

/** Waits until each of `pages` shows the stored image of that page of `record`. */
export async function expectPageShown(pages, record, pageNumber) {
  const urlPattern = new RegExp(`/courseware/${record.id}/page-${pageNumber}\\.jpg\\?`);
  for (const page of pages) await expect(getPageImage(page)).toHaveAttribute('src', urlPattern);
}

export function readPlayer(page) {
  return getMediaElement(page).evaluate(video => ({
    positionSec: video.currentTime,
    isPlaying: !video.paused,
    hasFrame: video.readyState >= video.HAVE_CURRENT_DATA,
  }));
}

export async function readPlayback({ roomId }) {
  const playback = await readDocument(`classrooms/${roomId}/playback/current`);
  return { ...playback, updatedAtMs: playback.updatedAt.toMillis() };
}

/** Waits until the players of `pages` and the server's position all lie within 0.5 s. */
export async function expectPlayersInSync(pages, classroom, { isPlaying }) {
  await expect(async () => {
    const playback = await readPlayback(classroom);
    const players = await Promise.all(pages.map(readPlayer));
    const classState = getMediaState(playback, Date.now());
    const positions = [classState, ...players].map(({ positionSec }) => positionSec);

    expect(classState.isPlaying).toBe(isPlaying);
    for (const player of players) expect(player).toMatchObject({ isPlaying, hasFrame: true });
    expect(Math.max(...positions) - Math.min(...positions)).toBeLessThan(MAX_POSITION_SPREAD_SEC);
  }).toPass({ timeout: 20_000, intervals: [250] });
}
