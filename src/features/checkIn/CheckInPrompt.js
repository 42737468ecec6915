import { StyleSheet, View } from 'react-native';

import { AppText, Button, Dialog, IconButton, showToast } from '../../components';
import { borderWidths, colors, spacing, useLayout } from '../../theme';
import { playSuccessHaptic } from '../../utils/haptics';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useActivityViews } from '../activities/ActivityViews';
import CountdownRing from '../activities/CountdownRing';
import { useOnChange } from '../activities/useOnChange';
import { useClassroom } from '../classroom/ClassroomContext';
import { useOwnCheckIn } from './useOwnCheckIn';

/** A teacher's name starts with a title, such as "Mr.", so only a student's is shortened. */
function selectGreetingName({ self }) {
  return self.classRole === 'student' ? self.displayName.split(' ')[0] : self.displayName;
}

/** While the quiz sheet is expanded, its CheckInBanner takes this dialog's place. */
export default function CheckInPrompt() {
  const { checkIn, status, markPresent } = useOwnCheckIn();
  const { isExpanded, expandView, collapseView } = useActivityViews();
  const name = useClassroom(selectGreetingName);
  const isShort = useLayout().breakpoint === 'compactHeight';
  const isVisible = checkIn.phase === 'open' && isExpanded('checkIn') && !isExpanded('quiz');
  const isPresent = status === 'present';
  const message = `${checkIn.leadName} is taking attendance.`;
  const collapse = () => collapseView('checkIn');

  useAnnouncement(status === 'waiting' ? `${message} Check in now.` : null);
  useOnChange(status, previousStatus => {
    if (status === 'waiting') {
      playSuccessHaptic();
      expandView('checkIn');
    } else if (isPresent && previousStatus === 'sending') {
      collapse();
      showToast({ message: 'You’re checked in' });
    } else if (status === 'missed' && previousStatus === 'waiting') {
      showToast({ message: 'You missed the check-in', tone: 'error' });
    }
  });

  return (
    <Dialog
      isVisible={isVisible}
      label="Check-in"
      onDismiss={collapse}
      contentStyle={[styles.content, isShort && styles.shortContent]}
    >
      <View style={[styles.countdown, isShort ? styles.shortCountdown : styles.tallCountdown]}>
        <CountdownRing
          activity={checkIn}
          isLarge
          color={colors.textSuccess}
          trackColor={colors.accentCheckIn}
        />
      </View>
      <View style={[styles.details, isShort && styles.shortDetails]}>
        <AppText variant="title" role="heading" style={styles.text}>
          {isPresent ? 'You’re checked in' : `Are you here, ${name}?`}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.text}>
          {message}
        </AppText>
        <Button
          label={isPresent ? 'Back to class' : 'Check in'}
          icon={isPresent ? undefined : 'user-check'}
          accent={colors.accentCheckIn}
          isLoading={status === 'sending'}
          onPress={isPresent ? collapse : markPresent}
          style={styles.button}
        />
      </View>
      <IconButton
        variant="plain"
        icon="chevron-down"
        label="Hide"
        onPress={collapse}
        style={styles.hideButton}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  shortContent: { flexDirection: 'row' },
  countdown: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentCheckInTint,
    borderColor: colors.border,
  },
  tallCountdown: { padding: spacing.xl, borderBottomWidth: borderWidths.thick },
  shortCountdown: { padding: spacing.md, borderRightWidth: borderWidths.thick },
  details: { gap: spacing.xxs, padding: spacing.xl },
  shortDetails: { flex: 1, paddingTop: spacing.xxxl, paddingHorizontal: spacing.lg },
  text: { textAlign: 'center' },
  button: { marginTop: spacing.md },
  hideButton: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
