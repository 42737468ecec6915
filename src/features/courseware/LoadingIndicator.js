import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { colors, radii, spacing } from '../../theme';

// A preloaded page and a buffered seek finish sooner, and must not make the indicator flash.
const APPEARANCE_DELAY_MS = 400;

export default function LoadingIndicator({ isSmall }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  return (
    <View style={styles.layer}>
      <View accessible role="progressbar" aria-label="Loading the file" style={styles.pill}>
        <ActivityIndicator aria-hidden color={colors.accentCourseware} />
        {!isSmall && (
          <AppText variant="captionStrong" color={colors.textOnStage}>
            Loading…
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.stageRaised,
    borderRadius: radii.pill,
  },
});
