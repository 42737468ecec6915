import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { colors, spacing } from '../../theme';

export default function JoinHeading({
  title,
  message,
  messageColor = colors.textSecondary,
  style,
}) {
  return (
    <View style={[styles.heading, style]}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {message ? <AppText color={messageColor}>{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
