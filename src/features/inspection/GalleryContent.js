import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge, EmptyState } from '../../components';
import { colors, radii, spacing, useLayout } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import { formatInterval } from './formatInterval';
import PhotoGrid from './PhotoGrid';
import PhotoStackIllustration from './PhotoStackIllustration';
import { useRoundCountdown } from './useRoundCountdown';

/** The grid, or the reason why there is none. `entries` is null while it loads. */
export default function GalleryContent({ entries, hasPhotos, images, onEnlarge }) {
  const isInspectionOn = useClassroom(state => state.classroom.inspectionOn);
  const { remainingText, phase } = useRoundCountdown();

  if (!isInspectionOn) {
    return (
      <Notice
        title="Photo inspection is off"
        message="No photos are being taken. Turn it on to see your students."
      />
    );
  }
  if (!entries || phase === 'pending' || (phase === 'arriving' && !hasPhotos)) {
    const label = phase === 'pending' ? `First photos in ${remainingText}` : 'Photos on their way';
    return <WaitingNotice label={label} />;
  }
  if (entries.length === 0) {
    return (
      <Notice title="No students yet" message="Photos appear here after students join the class." />
    );
  }
  return <PhotoGrid entries={entries} images={images} onEnlarge={onEnlarge} />;
}

function WaitingNotice({ label }) {
  const interval = useClassroom(state => formatInterval(state.classroom.inspectionIntervalSec));

  return (
    <Notice
      title="Waiting for photos"
      message={`Each student’s device takes a photo ${interval}. The latest one will appear here.`}
    >
      <Badge icon="clock" label={label} fill={colors.accentInspection} isOutlined />
    </Notice>
  );
}

function Notice(emptyStateProps) {
  const isShort = useLayout().breakpoint === 'compactHeight';

  return (
    <View style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.notice}>
        <PhotoStackIllustration width={isShort ? 120 : 240} />
        <EmptyState size="large" style={styles.texts} {...emptyStateProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.surfaceMuted, borderRadius: radii.large },
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  texts: { flexGrow: 0, padding: spacing.xs },
});
