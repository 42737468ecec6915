import { Circle, G, Path, Rect } from 'react-native-svg';

const PAPER = '#FFFDF9';
const WOOD = '#C49562';

function Plant({ x, y, potColor }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0-26C-24-30-34-50-32-66C-12-62 0-46 0-26z" fill="#7FB287" />
      <Path d="M0-26C24-30 34-50 32-66C12-62 0-46 0-26z" fill="#7FB287" />
      <Path d="M0-26C-14-46-12-68 0-84C12-68 14-46 0-26z" fill="#5B9672" />
      <Path d="M-18-28h36l-5 28h-26z" fill={potColor} />
    </G>
  );
}

function Chalkboard() {
  return (
    <G>
      <Rect x={112} y={40} width={504} height={280} rx={10} fill={WOOD} />
      <Rect x={122} y={50} width={484} height={260} rx={5} fill="#31584F" />
      <Rect x={102} y={312} width={524} height={11} rx={5} fill="#A97A48" />
      <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={186} cy={122} r={18} stroke="#EDC55F" />
        <Path
          d="M186 86v9M186 149v9M150 122h9M213 122h9M161 97l6 6M205 141l6 6M211 97l-6 6M167 141l-6 6"
          stroke="#EDC55F"
        />
        <Path
          d="M486 150a17 17 0 0 1 0-34a25 25 0 0 1 46-10a19 19 0 0 1 28 12a16 16 0 0 1 0 32z"
          stroke={PAPER}
        />
        <Path d="M432 236c-12-36-4-72 22-94M438 142h17l-2 17" stroke={PAPER} />
        <Path
          d="M502 168l-6 16M526 168l-6 16M550 168l-6 16M512 198l-6 16M536 198l-6 16M440 266q12-12 24 0t24 0t24 0t24 0t24 0t24 0"
          stroke="#A9D3EE"
        />
      </G>
      <Rect x={-10} y={248} width={96} height={9} rx={4} fill={WOOD} />
      <Plant x={48} y={248} potColor={PAPER} />
    </G>
  );
}

function WindowAndShelf() {
  return (
    <G>
      <Rect x={32} y={56} width={148} height={188} rx={8} fill={PAPER} />
      <Rect x={42} y={66} width={128} height={168} rx={3} fill="#B3D8EE" />
      <Path d="M42 234v-26q32-30 64-6t64-2v34z" fill="#A5C7A1" />
      <Path d="M62 126a9 9 0 0 1 0-18a15 15 0 0 1 28-4a11 11 0 0 1 4 22z" fill={PAPER} />
      <Path d="M106 62v176M38 150h136" stroke={PAPER} strokeWidth={7} />
      <Rect x={474} y={136} width={14} height={50} rx={2} fill="#F0876A" />
      <Rect x={490} y={128} width={15} height={58} rx={2} fill={PAPER} />
      <Rect x={507} y={142} width={13} height={44} rx={2} fill="#5FA0CC" />
      <Path d="M521 138l13-3 11 49-13 3z" fill="#EDC55F" />
      <Plant x={584} y={186} potColor="#E08562" />
      <Rect x={464} y={186} width={152} height={9} rx={4} fill={WOOD} />
    </G>
  );
}

export default function FrameRoom({ wall, hasChalkboard }) {
  return (
    <G>
      <Rect width={640} height={440} fill={wall.upper} />
      <Rect y={356} width={640} height={84} fill={wall.lower} />
      {hasChalkboard ? <Chalkboard /> : <WindowAndShelf />}
    </G>
  );
}
