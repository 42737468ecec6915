import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, sizes } from '../theme';
import Icon from './Icon';

export default function IconTile({
  icon,
  isIconOff = false,
  fill = colors.accentBrand,
  size = sizes.touchTarget,
  isOutlined = false,
}) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: Math.round(size * 0.31), backgroundColor: fill },
        isOutlined && styles.outlined,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} isOff={isIconOff} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: borderWidths.regular, borderColor: colors.border },
});
