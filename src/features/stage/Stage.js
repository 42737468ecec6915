import { Pressable, StyleSheet, View } from 'react-native';

import { controlStyles } from '../../components';
import { colors, radii } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import CoursewareTile from '../courseware/CoursewareTile';
import ClassroomIndicator from '../inspection/ClassroomIndicator';
import AbsentLeadState from './AbsentLeadState';
import FullScreenGestures from './FullScreenGestures';
import SpeakerTile from './SpeakerTile';
import StageControls from './StageControls';
import StageFooter from './StageFooter';
import { useStageLayout } from './useStageLayout';
import { COURSEWARE_TILE_ID, useTiles } from './useTiles';
import VoiceSpeakers from './VoiceSpeakers';

/** `onOpenOverlay(name)` opens one of the classroom's sheets. */
export default function Stage({ layoutState, onLeave, onOpenOverlay }) {
  const playback = useClassroom(state => state.playback);
  const { largeId, smallId, swapTiles } = useTiles();
  const isCoursewareLarge = largeId === COURSEWARE_TILE_ID;
  const layout = useStageLayout(layoutState, { isCoursewareLarge, hasSmallTile: smallId !== null });
  const { inset, isCramped, isSmallTileVisible } = layout;
  const smallTileStyle = [styles.smallTile, layout.smallTileFrame];

  return (
    <View testID="stage" style={[styles.stage, { padding: layout.padding }]}>
      {!isCoursewareLarge && (
        <FullScreenGestures
          isFullScreen={layoutState.isFullScreen}
          onChange={layoutState.setFullScreen}
        >
          {largeId ? (
            <SpeakerTile key={largeId} participantId={largeId} fit={layout.videoFit} />
          ) : (
            <AbsentLeadState />
          )}
        </FullScreenGestures>
      )}
      {/* One position in the tree for both sizes, so that a swap reloads nothing. */}
      {playback && (
        <View
          collapsable={false}
          style={
            isCoursewareLarge
              ? [styles.largeTile, layout.coursewareMargins]
              : [smallTileStyle, !isSmallTileVisible && styles.hidden]
          }
        >
          <CoursewareTile
            key={playback.coursewareId}
            playback={playback}
            isSmall={!isCoursewareLarge}
            layoutState={layoutState}
            onPickFile={() => onOpenOverlay('courseware')}
          />
        </View>
      )}
      {!isCramped && playback && (
        <StageFooter
          playback={playback}
          layout={layout}
          onChoosePage={() => onOpenOverlay('pages')}
          setSwipeEnabled={layoutState.setSwipeEnabled}
        />
      )}
      {!isCramped && !playback && <VoiceSpeakers reservedWidth={layout.reservedWidth} />}
      {isCramped ? (
        <ClassroomIndicator style={[styles.indicator, { left: inset }]} />
      ) : (
        <StageControls
          layoutState={layoutState}
          inset={inset}
          hasPanelButton={layout.hasPanelButton}
          onLeave={onLeave}
        />
      )}
      {isSmallTileVisible && (
        <Pressable
          testID="small-video"
          role="button"
          aria-label="Swap videos"
          onPress={swapTiles}
          style={({ pressed }) => [
            smallTileStyle,
            smallId === COURSEWARE_TILE_ID && styles.coursewareOutline,
            pressed && controlStyles.flatPressed,
          ]}
        >
          {smallId !== COURSEWARE_TILE_ID && (
            <SpeakerTile key={smallId} participantId={smallId} isSmall />
          )}
        </Pressable>
      )}
    </View>
  );
}

const SMALL_TILE_BORDER = 3;

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage, borderRadius: radii.large },
  indicator: { position: 'absolute', top: 0 },
  largeTile: { flex: 1 },
  smallTile: {
    position: 'absolute',
    padding: SMALL_TILE_BORDER,
    backgroundColor: colors.stage,
    borderRadius: radii.video + SMALL_TILE_BORDER,
  },
  coursewareOutline: {
    backgroundColor: 'transparent',
    borderWidth: SMALL_TILE_BORDER,
    borderColor: colors.stageRaised,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
