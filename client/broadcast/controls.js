export const MAX_VOLUME = 100;

/** `hasTorch` describes the camera that is open, so it is false while none is. */
export const INITIAL_CONTROLS = Object.freeze({
  facing: 'front',
  hasTorch: false,
  isFlashOn: false,
  volume: MAX_VOLUME,
  isBeautyOn: false,
});

const NO_FLASH = { hasTorch: false, isFlashOn: false };

/** The state of the broadcaster's controls, for the real capture and for the fake. */
export function reduceControls(controls, action) {
  switch (action.type) {
    case 'cameraSwitched':
      return { ...controls, ...NO_FLASH, facing: controls.facing === 'front' ? 'back' : 'front' };
    case 'torchReported': {
      // A report can be about the camera before a switch, and some front cameras have a torch.
      const isUsable = action.hasTorch && action.facing === 'back' && controls.facing === 'back';
      return isUsable ? { ...controls, hasTorch: true } : { ...controls, ...NO_FLASH };
    }
    case 'flashToggled':
      return { ...controls, isFlashOn: controls.hasTorch && !controls.isFlashOn };
    case 'volumeChanged':
      return { ...controls, volume: Math.min(MAX_VOLUME, Math.max(0, Math.round(action.volume))) };
    case 'beautyToggled':
      return { ...controls, isBeautyOn: !controls.isBeautyOn };
    default:
      throw new Error(`Unknown action.type "${action.type}".`);
  }
}
