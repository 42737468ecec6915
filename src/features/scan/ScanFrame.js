import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNERS_PATH =
  'M3 46V25A22 22 0 0 1 25 3h21M194 3h21a22 22 0 0 1 22 22v21M237 194v21a22 22 0 0 1-22 22h-21M46 237H25a22 22 0 0 1-22-22v-21';

/** The four corners that show where to hold the code. */
export default function ScanFrame({ color }) {
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg viewBox="0 0 240 240" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS_PATH} fill="none" stroke={color} strokeWidth={6} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Equal insets center the frame on the camera's image and keep it clear of the pill.
  area: {
    position: 'absolute',
    top: 68,
    bottom: 68,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: { flex: 1, width: '70%', maxHeight: 280 },
});
