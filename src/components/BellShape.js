import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../theme';

/** The logo's bell on a 64 × 64 grid, for use inside an Svg. */
export default function BellShape() {
  return (
    <G transform="translate(32 32.5) rotate(-10) scale(0.74) translate(-32 -31)">
      <Path
        d="M24.5 48a7.5 8.5 0 0 0 15 0z"
        fill={colors.accentBroadcast}
        stroke={colors.border}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={6.5} r={4.5} fill={colors.border} />
      <Path
        d="M32 8C20 8 13 17 13 28v5c0 5-2.5 8-5.5 11.5C5.8 46.6 7 49.5 9.8 49.5h44.4c2.8 0 4-2.9 2.3-5C53.5 41 51 38 51 33v-5C51 17 44 8 32 8z"
        fill={colors.border}
      />
      <Path
        d="M20.5 33.5C24 29 28 24.5 32 21.5c2-1.5 3.2-.3 2 1.8L27 36.5c-1.2 2.3.3 3.3 2.2 1.7l9.3-7.7c1.8-1.5 3-.4 2.1 1.6l-2 4.6c-.9 2.1.4 3.2 2.4 2.3l3.5-1.7"
        fill="none"
        stroke={colors.surface}
        strokeWidth={3.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
