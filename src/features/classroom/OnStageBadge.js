import { selectIsStudentOnStage } from '@chalkbell/client/classroom/selectors';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components';
import { colors, spacing } from '../../theme';
import { useClassroom } from './ClassroomContext';

/** Stands in for the student toolbar's status while full screen or the keyboard hides it. */
export default function OnStageBadge() {
  const isOnStage = useClassroom(selectIsStudentOnStage);
  if (!isOnStage) return null;

  return (
    <Badge
      label="You’re on stage"
      icon="radio"
      fill={colors.accentStage}
      isOutlined
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, alignSelf: 'center', pointerEvents: 'none' },
});
