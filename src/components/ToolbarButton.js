import { Pressable, StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, useLayout } from '../theme';
import AppText from './AppText';
import { controlStyles, getPressStyle } from './controlStyles';
import Icon from './Icon';

// Six labels share one row on a phone.
const MAX_LABEL_FONT_SCALE = 1.3;

function getIconColor({ isOff, isDisabled }) {
  if (isDisabled) return colors.textSecondary;
  return isOff ? colors.textOnStage : colors.textPrimary;
}

/** A toggle's `label` names its current state, such as "Mic on" or "Muted". */
export default function ToolbarButton({
  icon,
  label,
  onPress,
  accent,
  isOff = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { isPhone } = useLayout();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.tile,
              !isPhone && styles.tabletTile,
              accent && { backgroundColor: accent },
              isOff && styles.off,
              isDisabled
                ? controlStyles.disabled
                : getPressStyle({ isRaised: Boolean(accent), isSmall: true, isPressed: pressed }),
            ]}
          >
            <Icon name={icon} isOff={isOff} color={getIconColor({ isOff, isDisabled })} />
          </View>
          <AppText
            variant={isPhone ? 'labelSmall' : 'label'}
            color={isDisabled ? colors.textSecondary : colors.textPrimary}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xxs },
  tile: {
    width: 48,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.small,
  },
  tabletTile: { width: 52 },
  off: { backgroundColor: colors.border },
  label: { textAlign: 'center' },
});
