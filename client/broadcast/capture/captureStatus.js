/**
 * What a capture reports. `camera` and `microphone` are `off`, `starting`, `on`, `interrupted`
 * (by the system) or `failed`. `facing` and `hasTorch` describe the open camera.
 */
export const IDLE_CAPTURE_STATUS = Object.freeze({
  camera: 'off',
  microphone: 'off',
  facing: null,
  hasTorch: false,
  hasPageFailed: false,
});
