import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BellShape } from '../../components';
import { colors, spacing, useLayout } from '../../theme';
import JoinHeading from '../joining/JoinHeading';

const SOUND_WAVES_PATH = 'M54.5 14.5q3.6 3.6 3.8 9M58 10.5q4.6 4.6 4.8 11.5';

export default function SignInIntro() {
  const isSideBySide = useLayout().breakpoint === 'compactHeight';

  return (
    <View style={isSideBySide ? styles.column : styles.row}>
      <JoinHeading
        title="Sign in"
        message="Use the account your school gave you."
        messageColor={colors.textPrimary}
        style={styles.heading}
      />
      <View aria-hidden style={!isSideBySide && styles.raisedBell}>
        <Svg width={142} height={120} viewBox="6 7 59 50">
          <BellShape />
          <Path
            d={SOUND_WAVES_PATH}
            fill="none"
            stroke={colors.surface}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
  },
  column: { gap: spacing.lg },
  heading: { flexShrink: 1, maxWidth: 190 },
  raisedBell: { marginTop: -spacing.xxxl, marginBottom: spacing.sm, marginRight: -spacing.xs },
});
