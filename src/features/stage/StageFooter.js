import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import CoursewareBar from '../courseware/CoursewareBar';
import VoiceSpeakers from './VoiceSpeakers';

/**
 * The strip below the large tile while courseware plays, which leaves room for the small tile.
 * With courseware in full screen, only the lead keeps it. `layout` is from useStageLayout.
 */
export default function StageFooter({ playback, layout, onChoosePage, setSwipeEnabled }) {
  const isLead = useClassroom(selectIsLead);
  const { isPhone } = useLayout();
  if (layout.isCoursewareAlone && !isLead) return null;

  return (
    <View
      style={[
        styles.footer,
        isPhone && styles.phoneFooter,
        { minHeight: layout.footerMinHeight, marginRight: layout.reservedWidth },
        layout.isCoursewareAlone && styles.fullScreenFooter,
      ]}
    >
      <CoursewareBar
        playback={playback}
        isSingleRow={layout.hasSingleRowFooter}
        onChoosePage={onChoosePage}
        setSwipeEnabled={setSwipeEnabled}
      />
      {!layout.isCoursewareAlone && <VoiceSpeakers reservedWidth={0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'center', padding: spacing.sm },
  phoneFooter: { padding: spacing.xxs },
  fullScreenFooter: { paddingHorizontal: spacing.sm, paddingBottom: 0 },
});
