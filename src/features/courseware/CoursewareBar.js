import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { isMediaKind } from '@chalkbell/functions/shared/courseware';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useLayout } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';
import FileLabel from './FileLabel';
import MediaTransport from './MediaTransport';
import PageTransport from './PageTransport';
import StageButton from './StageButton';

/** Below the courseware: its name for everyone, and the transport and Stop for the lead alone. */
export default function CoursewareBar({ playback, isSingleRow, onChoosePage, setSwipeEnabled }) {
  const session = useSession();
  const isLead = useClassroom(selectIsLead);
  const { breakpoint, isPhone } = useLayout();

  const transport = isMediaKind(playback.kind) ? (
    <MediaTransport
      key={playback.coursewareId}
      playback={playback}
      setSwipeEnabled={setSwipeEnabled}
    />
  ) : (
    <PageTransport playback={playback} onChoosePage={onChoosePage} />
  );

  return (
    <View testID="courseware-bar" style={{ gap: isPhone ? spacing.xxs : spacing.sm }}>
      <View style={styles.row}>
        <FileLabel playback={playback} />
        {isLead && isSingleRow && transport}
        {isLead && (
          <StageButton
            icon="stop-circle"
            label="Stop"
            isLabelHidden={isPhone && (breakpoint === 'compact' || !isSingleRow)}
            onPress={() => session.stopCourseware().catch(showErrorToast)}
          />
        )}
      </View>
      {isLead && !isSingleRow && <View style={styles.row}>{transport}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
