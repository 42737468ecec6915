import { createPagesResult, PAGE_DIMENSION_PX } from './pages.js';
import { createSandbox, requireSuccess, SANDBOX_INPUT_PATH } from './sandbox.js';

const TIMEOUT_MS = 60_000;
const OUTPUT_NAME = 'page.jpg';
const DECODER_BY_FORMAT = { png: 'png', jpg: 'mjpeg' };

// JPEG has no transparency, so the picture is laid over a white copy of itself.
const FILTER_GRAPH = [
  `scale='min(iw,${PAGE_DIMENSION_PX})':'min(ih,${PAGE_DIMENSION_PX})':force_original_aspect_ratio=decrease:flags=lanczos,format=rgba,split[picture][copy]`,
  '[copy]lutrgb=r=255:g=255:b=255:a=255[paper]',
  '[paper][picture]overlay=format=rgb,format=yuvj420p',
].join(';');

/** Makes one page, upright and without the camera's metadata. */
export async function convertImage(context, format) {
  const sandbox = await createSandbox(context);
  const args = [
    ...[
      '-v',
      'error',
      '-xerror',
      '-err_detect',
      'explode',
      '-f',
      'image2',
      '-c:v',
      DECODER_BY_FORMAT[format],
    ],
    ...['-i', SANDBOX_INPUT_PATH, '-filter_complex', FILTER_GRAPH],
    ...['-frames:v', '1', '-q:v', '7', '-map_metadata', '-1', OUTPUT_NAME],
  ];
  requireSuccess(await sandbox.run('ffmpeg', args, { timeoutMs: TIMEOUT_MS }));
  return createPagesResult([await sandbox.getOutputPath(OUTPUT_NAME)]);
}
