import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { getInitials } from '../utils/getInitials';
import { selectByKey } from '../utils/selectByKey';
import AppText from './AppText';

const STUDENT_FILLS = [
  colors.accentQuiz,
  colors.accentCourseware,
  colors.accentInspection,
  colors.accentStage,
  colors.accentCheckIn,
];

/** Decorative: the name is always written or announced beside it. */
export default function Avatar({ accountId, name, isLead = false, size = 36 }) {
  const backgroundColor = isLead ? colors.accentBrand : selectByKey(STUDENT_FILLS, accountId);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, Math.round(size * 0.36)), lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
