import { selectLead } from '@chalkbell/client/classroom/selectors';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { controlStyles } from '../../components';
import { colors, radii, sizes, spacing, useLayout } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { useIsKeyboardVisible } from '../classroom/useIsKeyboardVisible';
import ClassroomIndicator from '../inspection/ClassroomIndicator';
import AbsentLeadState from './AbsentLeadState';
import FullScreenGestures from './FullScreenGestures';
import SpeakerTile from './SpeakerTile';
import StageControls from './StageControls';
import VoiceSpeakers from './VoiceSpeakers';

const SMALL_VIDEO_SIZE_BY_BREAKPOINT = {
  compactHeight: sizes.smallVideo.phoneLandscape,
  compact: sizes.smallVideo.phone,
  medium: sizes.smallVideo.tablet,
  expanded: sizes.smallVideo.tablet,
};

function selectTileIds(state) {
  const lead = selectLead(state);
  return {
    leadId: lead?.connected ? lead.id : null,
    studentId: state.speakers.find(speaker => speaker.stage === 'video')?.id ?? null,
  };
}

/** The lead is large and the student on video small, until the user swaps them. */
function useTiles() {
  const session = useSession();
  const { leadId, studentId } = useClassroom(selectTileIds);
  // Holding the id, not a flag, puts the lead back in front when that student leaves the stage.
  const [enlargedStudentId, setEnlargedStudentId] = useState(null);
  if (enlargedStudentId && enlargedStudentId !== studentId) setEnlargedStudentId(null);

  const isSwapped = studentId !== null && (enlargedStudentId === studentId || leadId === null);
  const [largeId, smallId] = isSwapped ? [studentId, leadId] : [leadId, studentId];
  useEffect(() => session.setLargeVideo(largeId), [session, largeId]);

  return { largeId, smallId, swapTiles: () => setEnlargedStudentId(isSwapped ? null : studentId) };
}

export default function Stage({ layoutState, onLeave }) {
  const { isFullScreen, isPanelVisible, setFullScreen } = layoutState;
  const { breakpoint, isLandscape, isPhone } = useLayout();
  const { largeId, smallId, swapTiles } = useTiles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFrameless = isFullScreen || breakpoint === 'compactHeight';
  const isCramped = isPhone && isKeyboardVisible;
  const smallVideoSize = SMALL_VIDEO_SIZE_BY_BREAKPOINT[breakpoint];
  const inset = isPhone ? spacing.xs : spacing.md;
  // A tall stage would crop most of a landscape picture.
  const fit = isFullScreen || (!isLandscape && !isPanelVisible) ? 'contain' : 'cover';

  return (
    <View testID="stage" style={[styles.stage, !isFrameless && { padding: inset / 2 }]}>
      <FullScreenGestures isFullScreen={isFullScreen} onChange={setFullScreen}>
        {largeId ? (
          <SpeakerTile key={largeId} participantId={largeId} fit={fit} />
        ) : (
          <AbsentLeadState />
        )}
      </FullScreenGestures>
      {!isCramped && (
        <>
          <VoiceSpeakers reservedWidth={smallId ? smallVideoSize.width + inset : 0} />
          <StageControls layoutState={layoutState} inset={inset} onLeave={onLeave} />
        </>
      )}
      {isCramped && <ClassroomIndicator style={[styles.indicator, { left: inset }]} />}
      {smallId && !isCramped && (
        <Pressable
          testID="small-video"
          role="button"
          aria-label="Swap videos"
          onPress={swapTiles}
          style={({ pressed }) => [
            styles.smallVideo,
            smallVideoSize,
            { right: inset, bottom: inset },
            pressed && controlStyles.flatPressed,
          ]}
        >
          <SpeakerTile key={smallId} participantId={smallId} isSmall />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage, borderRadius: radii.large },
  indicator: { position: 'absolute', top: 0 },
  smallVideo: {
    position: 'absolute',
    padding: 3,
    backgroundColor: colors.stage,
    borderRadius: radii.video + 3,
  },
});
