import { FRAME_HEIGHT, FRAME_WIDTH } from '../../e2e/support/camera.js';

/**
 * Resolves to the RGBA pixels of a fake remote video, for `camera.showPicture`. A device's own
 * preview then shows a person and not a blank frame.
 */
export async function readVideoPixels(remoteVideo) {
  const base64Pixels = await remoteVideo.locator('svg').evaluate(
    async (svg, { width, height }) => {
      const image = new Image(width, height);
      image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
      await image.decode();
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0, width, height);
      const { data } = context.getImageData(0, 0, width, height);
      return btoa(Array.from(data, byte => String.fromCharCode(byte)).join(''));
    },
    { width: FRAME_WIDTH, height: FRAME_HEIGHT }
  );
  return Buffer.from(base64Pixels, 'base64');
}
