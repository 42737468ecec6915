const SKINS = [
  { base: '#C68A5E', shade: '#AD7349' },
  { base: '#96613F', shade: '#7D4C2E' },
  { base: '#F0C5A0', shade: '#DDA982' },
  { base: '#DBA577', shade: '#C48B5D' },
];
const HAIR_COLORS = ['#2E2420', '#4A2F22', '#6B3F24'];
const HAIR_STYLES = ['puffs', 'curls', 'bob', 'short'];
const SHIRT_COLORS = ['#EDC55F', '#45A898', '#E8795A', '#6FA8D0', '#9C83CC'];
const WALLS = [
  { upper: '#D0E2EC', lower: '#C3D5E1' },
  { upper: '#E4DAF1', lower: '#D6CAE8' },
  { upper: '#DDEBD8', lower: '#CDDFC7' },
];
const TEACHER_APPEARANCE = {
  isTeacher: true,
  hairStyle: 'bun',
  wall: { upper: '#EBDCC3', lower: '#DDC9A8' },
};

function hashText(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 65_521, 7);
}

/** The same participantId always gets the same appearance. Seeded teachers' ids name their role. */
export function getAppearance(participantId) {
  const pickOption = (name, options) => options[hashText(participantId + name) % options.length];
  return {
    skin: pickOption('skin', SKINS),
    hairColor: pickOption('hairColor', HAIR_COLORS),
    hairStyle: pickOption('hairStyle', HAIR_STYLES),
    shirtColor: pickOption('shirtColor', SHIRT_COLORS),
    wall: pickOption('wall', WALLS),
    ...(participantId.includes('teacher') && TEACHER_APPEARANCE),
  };
}
