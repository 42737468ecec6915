import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { borderWidths, colors } from '../../theme';

const WIDTH = 260;
const HEIGHT = 172;

export default function PhotoStackIllustration({ width }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Print transform="translate(6 46) rotate(-14)" fill={colors.accentCoursewareTint} />
        <Print transform="translate(149 20) rotate(14)" fill={colors.accentCheckInTint} />
        <Print transform="translate(76 4)" fill={colors.accentInspection} />
      </Svg>
    </View>
  );
}

function Print({ transform, fill }) {
  return (
    <G
      transform={transform}
      fill={colors.surface}
      stroke={colors.border}
      strokeWidth={borderWidths.thick}
      strokeLinecap="round"
    >
      <Rect width={108} height={126} rx={14} />
      <Rect x={10} y={10} width={88} height={82} rx={8} fill={fill} />
      <Circle cx={54} cy={44} r={16} />
      <Path d="M26 92c0-17 11-26 28-26s28 9 28 26z" />
      <Path d="M14 104h40M14 114h24" />
    </G>
  );
}
