import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import { controlStyles } from './controlStyles';
import Icon from './Icon';

/** Each tab is `{key, label, icon, accessory}`, where `accessory` is an element such as a Badge. */
export default function SegmentedTabs({ tabs, selectedKey, onSelect, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {tabs.map(({ key, label, icon, accessory }) => {
        const isSelected = key === selectedKey;
        const color = isSelected ? colors.textOnStage : colors.textSecondary;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selectedTab,
              pressed && controlStyles.flatPressed,
            ]}
          >
            {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
            <AppText variant="buttonSmall" color={color} numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            {accessory}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', backgroundColor: colors.surfaceMuted, borderRadius: radii.small },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.small,
  },
  selectedTab: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
});
