import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { useClassroom, useIsConnected } from '../classroom/ClassroomContext';

const APPEARANCE_BY_QUALITY = {
  good: { label: 'Good', icon: 'signal', color: colors.textSuccess, accent: colors.accentStage },
  weak: {
    label: 'Weak',
    icon: 'alert-triangle',
    color: colors.textWarning,
    accent: colors.accentBrand,
  },
  none: {
    label: 'No connection',
    icon: 'wifi-off',
    color: colors.textError,
    accent: colors.accentBroadcast,
  },
};

export default function ConnectionQuality({ isSmall = false, isOnStage = false }) {
  const mediaQuality = useClassroom(state => state.mediaQuality);
  const quality = useIsConnected() ? mediaQuality : 'none';
  const { label, icon, color, accent } = APPEARANCE_BY_QUALITY[quality];

  return (
    <View accessible aria-label={`Connection: ${label}`} style={styles.row}>
      <Icon
        name={icon}
        size={isSmall ? sizes.iconBadge : sizes.iconSmall}
        color={isOnStage ? accent : color}
      />
      <AppText
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={isOnStage ? colors.textOnStage : color}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
