import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '../theme';

// Glyphs that Feather lacks, on its 24 × 24 grid.
const EXTRA_GLYPH_PATHS = {
  hand: 'M6.8 14V5.9a1.9 1.9 0 0 1 3.8 0V11M10.6 5.9v-2a1.9 1.9 0 0 1 3.8 0V11M14.4 5.4a1.9 1.9 0 0 1 3.8 0v6.1M18.2 8.4a1.9 1.9 0 0 1 3.8 0V15c0 4-3.2 7-7.6 7-3.2 0-5.4-1-7.1-3.3L2.4 12.9c-1.4-1.9 1-3.8 2.7-2L6.8 13',
  'camera-switch':
    'M23 19a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2h4l2-3h6l2 3h4a2 2 0 0 1 2 2zM7.5 11.5h9l-2-2M16.5 15.5h-9l2 2',
  beauty: 'M10 5l2.2 5.8L18 13l-5.8 2.2L10 21l-2.2-5.8L2 13l5.8-2.2zM19 2v6M16 5h6',
  signal: 'M5 20v-4M12 20V10M19 20V4',
};
const OFF_STROKE_PATH = 'M2 2l20 20';

/** Decorative: the control or text beside it carries the accessible name. */
export default function Icon({
  name,
  size = sizes.icon,
  color = colors.textPrimary,
  isOff = false,
}) {
  const hasOffGlyph = isOff && `${name}-off` in Feather.glyphMap;
  const extraGlyphPath = EXTRA_GLYPH_PATHS[name];
  const path = (extraGlyphPath ?? '') + (isOff && !hasOffGlyph ? OFF_STROKE_PATH : '');

  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      {!extraGlyphPath && (
        <Feather name={hasOffGlyph ? `${name}-off` : name} size={size} color={color} />
      )}
      {path !== '' && (
        <Svg width={size} height={size} viewBox="0 0 24 24" style={StyleSheet.absoluteFill}>
          <Path
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
