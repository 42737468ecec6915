import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { borderWidths, colors, radii, useLayout } from '../../theme';

// Four labels share one row on a phone.
const MAX_LABEL_FONT_SCALE = 1.3;

function getIconColor({ accent, isDisabled }) {
  if (isDisabled) return colors.textOnStageSecondary;
  return accent ? colors.textPrimary : colors.textOnStage;
}

/** A control on the dark panel. A toggle's `label` names its current state. */
export default function StageButton({ icon, label, onPress, accent, isOff, isDisabled = false }) {
  const { isPhone } = useLayout();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && controlStyles.flatPressed]}
    >
      <View
        style={[styles.tile, accent && { backgroundColor: accent }, isDisabled && styles.disabled]}
      >
        <Icon name={icon} isOff={isOff} color={getIconColor({ accent, isDisabled })} />
      </View>
      <AppText
        variant={isPhone ? 'labelSmall' : 'label'}
        color={isDisabled ? colors.textOnStageSecondary : colors.textOnStage}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: 82, flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: 58,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.stageRaised,
    borderRadius: radii.video,
  },
  disabled: {
    backgroundColor: 'transparent',
    borderWidth: borderWidths.regular,
    borderStyle: 'dashed',
    borderColor: colors.borderMuted,
  },
  label: { textAlign: 'center' },
});
