import { INITIAL_CONTROLS, reduceControls } from './controls.js';

const SWITCH = { type: 'cameraSwitched' };
const TOGGLE_FLASH = { type: 'flashToggled' };
const reportTorch = (facing, hasTorch = true) => ({ type: 'torchReported', facing, hasTorch });
const LIGHT_REAR_FLASH = [SWITCH, reportTorch('back'), TOGGLE_FLASH];

const applyActions = (...actions) => actions.reduce(reduceControls, INITIAL_CONTROLS);

test('the flash turns on for a rear camera with a torch', () => {
  expect(applyActions(...LIGHT_REAR_FLASH).isFlashOn).toBe(true);
});

test.each([
  ['a rear camera without a torch', [SWITCH, reportTorch('back', false)]],
  ['a rear camera that has not opened yet', [SWITCH]],
  ['a front camera with a torch', [reportTorch('front')]],
  ['a late report about the rear camera', [SWITCH, SWITCH, reportTorch('back')]],
])('the flash stays off for %s', (_case, actions) => {
  expect(applyActions(...actions, TOGGLE_FLASH).isFlashOn).toBe(false);
});

test('switching to the front camera turns the flash off', () => {
  expect(applyActions(...LIGHT_REAR_FLASH, SWITCH)).toMatchObject({
    facing: 'front',
    hasTorch: false,
    isFlashOn: false,
  });
});

test('the flash turns off when its camera closes', () => {
  expect(applyActions(...LIGHT_REAR_FLASH, reportTorch('back', false)).isFlashOn).toBe(false);
});

test.each([
  [-5, 0],
  [49.6, 50],
  [140, 100],
])('a volume of %d becomes %d', (volume, expectedVolume) => {
  expect(applyActions({ type: 'volumeChanged', volume }).volume).toBe(expectedVolume);
});

test('a camera switch keeps the filter and the volume', () => {
  expect(
    applyActions({ type: 'beautyToggled' }, { type: 'volumeChanged', volume: 30 }, SWITCH)
  ).toMatchObject({ isBeautyOn: true, volume: 30 });
});
