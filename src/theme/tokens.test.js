import { colors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;

const TINTS = Object.keys(colors).filter(name => name.endsWith('Tint'));
const ACCENTS = TINTS.map(name => name.replace('Tint', ''));
const LIGHT_FILLS = ['background', 'surface', 'surfaceMuted', ...TINTS];
const DARK_FILLS = ['stage', 'stageRaised', 'border'];

const FILLS_BY_TEXT_COLOR = {
  textPrimary: [...LIGHT_FILLS, ...ACCENTS],
  textSecondary: LIGHT_FILLS,
  textSuccess: LIGHT_FILLS,
  textWarning: LIGHT_FILLS,
  textError: LIGHT_FILLS,
  textOnStage: DARK_FILLS,
  textOnStageSecondary: DARK_FILLS,
};

// WCAG 2's relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstName, secondName) {
  const luminances = [colors[firstName], colors[secondName]].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(FILLS_BY_TEXT_COLOR))('%s is readable on its fills', (textName, fills) => {
  expect(fills.filter(fill => getContrast(textName, fill) < MIN_TEXT_CONTRAST)).toEqual([]);
});

test('a muted border is visible on the background', () => {
  expect(getContrast('borderMuted', 'background')).toBeGreaterThanOrEqual(MIN_BORDER_CONTRAST);
});
