import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { useAnnouncement } from '../utils/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

export default function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.error}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} color={colors.textError} />
      </View>
      <AppText variant="captionStrong" color={colors.textError} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 1 },
  message: { flexShrink: 1 },
});
