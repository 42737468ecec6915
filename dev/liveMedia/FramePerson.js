import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const INK = '#2B2B2B';
const PAPER = '#FFFDF9';

const drawCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0z`;

const PARTED_FRINGE =
  'M248 205C240 140 280 118 320 118S400 140 392 205C380 180 350 166 320 152C290 166 260 180 248 205z';
const SWEPT_FRINGE =
  'M248 205C236 136 282 112 326 114S404 146 392 205C386 186 378 174 366 162C336 180 290 180 266 176C258 184 252 194 248 205z';
const CURLS = [
  [256, 176, 22],
  [268, 144, 27],
  [300, 126, 29],
  [340, 126, 29],
  [372, 144, 27],
  [384, 176, 22],
  [320, 146, 26],
];

const HAIR_PATHS = {
  bun: { back: drawCircle(320, 96, 33) + drawCircle(320, 186, 78), front: PARTED_FRINGE },
  puffs: {
    back: drawCircle(242, 128, 42) + drawCircle(398, 128, 42) + drawCircle(320, 186, 77),
    front: PARTED_FRINGE,
  },
  curls: { back: drawCircle(320, 182, 74), front: CURLS.map(curl => drawCircle(...curl)).join('') },
  bob: {
    back: 'M234 198a86 88 0 0 1 172 0v78q0 24-24 24H258q-24 0-24-24z',
    front: SWEPT_FRINGE,
  },
  short: { back: drawCircle(320, 186, 75), front: SWEPT_FRINGE },
};

export default function FramePerson({ skin, hairColor, hairStyle, shirtColor, isTeacher }) {
  const hairPaths = HAIR_PATHS[hairStyle];
  return (
    <G>
      <Path d={hairPaths.back} fill={hairColor} />
      <Path d="M180 440c4-78 52-120 140-120s136 42 140 120z" fill={shirtColor} />
      {isTeacher && <Path d="M284 322h72l-6 118h-60z" fill="#FCF3E3" />}
      <Path d="M284 320a36 38 0 0 0 72 0z" fill={PAPER} opacity={0.7} />
      <Rect x={295} y={268} width={50} height={78} rx={25} fill={skin.shade} />
      {isTeacher && (
        <Path d="M294 314l26 34-22 16-18-38zM346 314l-26 34 22 16 18-38z" fill={PAPER} />
      )}
      <Circle cx={250} cy={220} r={14} fill={skin.shade} />
      <Circle cx={390} cy={220} r={14} fill={skin.shade} />
      <Ellipse cx={320} cy={214} rx={69} ry={79} fill={skin.base} />
      <Path d={hairPaths.front} fill={hairColor} />
      <Path d={drawCircle(279, 244, 12) + drawCircle(361, 244, 12)} fill="#E8795A" opacity={0.3} />
      <Ellipse cx={293} cy={216} rx={5.5} ry={7} fill={INK} />
      <Ellipse cx={347} cy={216} rx={5.5} ry={7} fill={INK} />
      <G fill="none" strokeWidth={4} strokeLinecap="round">
        <Path d="M281 191q11-7 23-3M336 188q12-4 23 3" stroke={hairColor} />
        <Path d="M313 238q7 6 14 0" stroke={skin.shade} />
        {isTeacher && (
          <Path
            d={`${drawCircle(292, 216, 20)}${drawCircle(348, 216, 20)}M312 214q8-5 16 0M272 213l-19-4M368 213l19-4`}
            stroke={INK}
            strokeWidth={3}
          />
        )}
      </G>
      <Path d="M299 253h42a21 22 0 0 1-42 0z" fill="#6E2A25" />
      <Path d="M302 253h36l-2 8h-32z" fill={PAPER} />
    </G>
  );
}
