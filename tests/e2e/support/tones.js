/**
 * The fake LiveMedia plays one tone for each speaker that it receives, through audio elements that
 * are not in the document. This records the elements that start from now on, and resolves to a
 * function that counts those still playing.
 */
export async function watchTones(page) {
  await page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    window.startedAudioElements = new Set();
    HTMLAudioElement.prototype.play = function recordAndPlay() {
      window.startedAudioElements.add(this);
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(() => [...window.startedAudioElements].filter(audio => !audio.paused).length);
}
