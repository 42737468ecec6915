import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors, spacing } from '../theme';
import AppText from './AppText';
import BellShape from './BellShape';

export default function Logo({ size = 40, hasWordmark = true }) {
  return (
    <View accessible role="img" aria-label="Chalkbell" style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect
          x={2}
          y={2}
          width={60}
          height={60}
          rx={17}
          fill={colors.accentBrand}
          stroke={colors.border}
          strokeWidth={3.5}
        />
        <BellShape />
      </Svg>
      {hasWordmark && (
        <AppText variant="title" allowFontScaling={false}>
          Chalkbell
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
