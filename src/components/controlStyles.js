import { StyleSheet } from 'react-native';

import { colors, shadows } from '../theme';

/** The states that every button shares. A raised button moves by its shadow offset when pressed. */
export const controlStyles = StyleSheet.create({
  raised: { boxShadow: shadows.button },
  raisedPressed: { transform: [{ translateX: 3 }, { translateY: 3 }] },
  raisedSmall: { boxShadow: shadows.buttonSmall },
  raisedSmallPressed: { transform: [{ translateX: 2 }, { translateY: 2 }] },
  flatPressed: { opacity: 0.6 },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.borderMuted },
});

/** Returns the shadow or the press feedback of an enabled button. */
export function getPressStyle({ isRaised, isSmall, isPressed }) {
  if (!isRaised) return isPressed && controlStyles.flatPressed;
  if (isSmall) return isPressed ? controlStyles.raisedSmallPressed : controlStyles.raisedSmall;
  return isPressed ? controlStyles.raisedPressed : controlStyles.raised;
}
