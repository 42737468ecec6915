import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Sheet } from '../../components';
import { borderWidths, colors, sizes, spacing } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';
import CoursewareList from './CoursewareList';
import PageGrid from './PageGrid';

/** The lead's picker while `overlayName` is `courseware`, and the page list while it is `pages`. */
export default function CoursewareSheets({ overlayName, onClose }) {
  const session = useSession();
  const isLead = useClassroom(selectIsLead);
  const playback = useClassroom(state => state.playback);
  const hasPages = Boolean(playback?.pageCount);

  function playFile(record) {
    onClose();
    if (record.id !== playback?.coursewareId) session.playCourseware(record).catch(showErrorToast);
  }

  function goToPage(page) {
    onClose();
    session.goToPage(page).catch(showErrorToast);
  }

  return (
    <>
      <Sheet
        isVisible={isLead && overlayName === 'courseware'}
        title="Courseware"
        subtitle="Pick a file to play for everyone"
        icon="book-open"
        accent={colors.accentCourseware}
        isScrollable={false}
        footer={<UploadHint />}
        onClose={onClose}
      >
        <CoursewareList playingId={playback?.coursewareId} onSelect={playFile} />
      </Sheet>
      <Sheet
        isVisible={isLead && hasPages && overlayName === 'pages'}
        title="Go to page"
        subtitle="Everyone turns with you"
        icon="grid"
        accent={colors.accentCourseware}
        isScrollable={false}
        onClose={onClose}
      >
        {hasPages && <PageGrid playback={playback} onSelect={goToPage} />}
      </Sheet>
    </>
  );
}

function UploadHint() {
  return (
    <View style={styles.hint}>
      <Icon name="upload-cloud" size={sizes.iconSmall} color={colors.textSecondary} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.hintText}>
        Add files on the Chalkbell website.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.divider,
  },
  hintText: { flex: 1 },
});
