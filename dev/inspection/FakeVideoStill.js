import { useImperativeHandle } from 'react';

const cameraBySource = new WeakMap();

/** Returns the `ref` for the CameraView that previews the fake LiveMedia's `source`. */
export function createPreviewRef(source) {
  return camera => {
    cameraBySource.set(source, camera);
    // The stage's preview mounts while the notice's is still being removed.
    return () => {
      if (cameraBySource.get(source) === camera) cameraBySource.delete(source);
    };
  };
}

/** The fake's live video is its preview. A second CameraView would take the camera from it. */
export default function FakeVideoStill({ source, ref }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync(options) {
      if (!cameraBySource.has(source)) throw new Error('The camera preview is not on screen.');
      return cameraBySource.get(source).takePictureAsync(options);
    },
  }));
  return null;
}
