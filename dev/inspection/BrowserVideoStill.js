import { useImperativeHandle } from 'react';

async function readFrame(stream) {
  const video = Object.assign(document.createElement('video'), { muted: true, srcObject: stream });
  try {
    await video.play();
    const size = { width: video.videoWidth, height: video.videoHeight };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d').drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  } finally {
    video.srcObject = null;
  }
}

/** The VideoStill of a browser on Janus, where `source` is a MediaStream. */
export default function BrowserVideoStill({ source, ref }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: () => readFrame(source) }));
  return null;
}
