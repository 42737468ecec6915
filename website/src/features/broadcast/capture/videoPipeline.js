import { logError } from '@chalkbell/client/logger';

import { createFrameRenderer } from './frameRenderer.js';

const FILL_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

function tryCreateRenderer(canvas) {
  try {
    return createFrameRenderer(canvas);
  } catch (error) {
    logError('Creating the frame renderer failed', error);
    return null;
  }
}

/**
 * Camera → WebGL filter → canvas. The canvas is both the preview and the source of `stream`, which
 * outlasts a camera switch. `onContextLost()` means that the system took the GPU away.
 */
export function createVideoPipeline({ container, onContextLost }) {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  const canvas = document.createElement('canvas');
  // WebKit may stop decoding a video that is not in the document.
  Object.assign(video.style, FILL_STYLE, { opacity: 0 });
  Object.assign(canvas.style, FILL_STYLE, { objectFit: 'cover', visibility: 'hidden' });
  container.append(video, canvas);
  canvas.addEventListener('webglcontextlost', onContextLost);

  const renderer = tryCreateRenderer(canvas);
  let appearance = { isBeautyOn: false, isMirrored: false };
  let frameCallbackId = 0;

  function drawFrame() {
    frameCallbackId = video.requestVideoFrameCallback(drawFrame);
    renderer.draw(video, appearance);
    // CSS mirrors the preview only: viewers must be able to read what the teacher holds up.
    const transform = appearance.isMirrored ? 'scaleX(-1)' : 'none';
    Object.assign(canvas.style, { transform, visibility: 'visible' });
  }

  function setSource(cameraStream) {
    video.cancelVideoFrameCallback(frameCallbackId);
    video.srcObject = cameraStream;
    canvas.style.visibility = 'hidden';
    if (!cameraStream) return;
    // This fails the camera only, so that the voice can still be broadcast.
    if (!renderer) throw new Error('There is no frame renderer to draw the camera.');
    // play() rejects with AbortError when the next source replaces this one.
    video.play().catch(error => error.name !== 'AbortError' && logError('Camera playback', error));
    frameCallbackId = video.requestVideoFrameCallback(drawFrame);
  }

  return {
    stream: canvas.captureStream(),
    setSource,
    setAppearance(nextAppearance) {
      appearance = nextAppearance;
    },
  };
}
