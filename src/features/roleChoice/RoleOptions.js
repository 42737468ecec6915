import { StyleSheet, View } from 'react-native';

import { AppText, Avatar } from '../../components';
import { colors, spacing } from '../../theme';
import RoleOption from './RoleOption';

/** `leadName` names another teacher who is leading now, if there is one. */
export default function RoleOptions({ leadName, classRole, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Your role" style={styles.options}>
      <RoleOption
        icon="star"
        fill={colors.accentBrand}
        title={leadName ? 'Lead teacher (replace)' : 'Lead teacher'}
        description="Teach the class and bring students on stage."
        isSelected={classRole === 'lead'}
        onSelect={() => onSelect('lead')}
      >
        {leadName && (
          <View style={styles.currentLead}>
            <Avatar name={leadName} isLead size={28} />
            <AppText variant="captionStrong" style={styles.leadName}>
              {leadName} is leading now
            </AppText>
          </View>
        )}
      </RoleOption>
      <RoleOption
        icon="eye"
        fill={colors.accentCoursewareTint}
        title="Observing teacher"
        description="Watch and take part with a student’s view and controls."
        isSelected={classRole === 'observer'}
        onSelect={() => onSelect('observer')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  currentLead: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  leadName: { flex: 1 },
});
