import Slider from '@react-native-community/slider';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { colors, sizes, spacing, useLayout } from '../../theme';
import { useSession } from '../classroom/ClassroomContext';
import { formatDuration } from '../classroom/formatDuration';
import { showErrorToast } from '../classroom/showErrorToast';
import StageButton from './StageButton';
import { useMediaState } from './useMediaState';

const ACCESSIBILITY_STEP_SEC = 10;
const STEP_SEC_BY_ACTION = {
  increment: ACCESSIBILITY_STEP_SEC,
  decrement: -ACCESSIBILITY_STEP_SEC,
};
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_SEC_BY_ACTION).map(name => ({ name }));

function getToggle({ isPlaying, hasEnded }) {
  if (hasEnded) return { icon: 'rotate-ccw', label: 'Replay' };
  return isPlaying ? { icon: 'pause', label: 'Pause' } : { icon: 'play', label: 'Play' };
}

/** The lead's play, pause and seek. Dragging sends one command, when the finger lifts. */
export default function MediaTransport({ playback, setSwipeEnabled }) {
  const session = useSession();
  const { isPhone } = useLayout();
  const mediaState = useMediaState(playback);
  const [draggedSec, setDraggedSec] = useState(null);
  const positionSec = draggedSec ?? mediaState.positionSec;
  const positionText = formatDuration(positionSec);
  const durationText = formatDuration(playback.durationSec);
  const isDragging = draggedSec !== null;

  // Otherwise the panel's swipe would take over a drag of the thumb.
  useEffect(() => {
    setSwipeEnabled(!isDragging);
    return () => setSwipeEnabled(true);
  }, [isDragging, setSwipeEnabled]);

  function togglePlaying() {
    (mediaState.isPlaying ? session.pauseMedia() : session.resumeMedia()).catch(showErrorToast);
  }

  // The thumb stays where it was dropped until the server has answered.
  async function seekTo(targetSec) {
    setDraggedSec(targetSec);
    await session.seekMedia(targetSec).catch(showErrorToast);
    setDraggedSec(current => (current === targetSec ? null : current));
  }

  return (
    <View style={styles.transport}>
      <StageButton
        {...getToggle(mediaState)}
        isAccented
        isLabelHidden={isPhone}
        onPress={togglePlaying}
        style={!isPhone && styles.wideToggle}
      />
      {(!isPhone || isDragging) && <Time text={positionText} isFloating={isPhone} />}
      <Slider
        testID="position-slider"
        accessibilityLabel="Position"
        accessibilityValue={{ text: `${positionText} of ${durationText}` }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(positionSec + STEP_SEC_BY_ACTION[nativeEvent.actionName])
        }
        value={positionSec}
        maximumValue={playback.durationSec}
        tapToSeek
        onSlidingStart={() => setDraggedSec(positionSec)}
        onValueChange={valueSec => setDraggedSec(current => (current === null ? null : valueSec))}
        onSlidingComplete={seekTo}
        minimumTrackTintColor={colors.accentCourseware}
        maximumTrackTintColor={colors.borderMuted}
        thumbTintColor={colors.surface}
        style={styles.slider}
      />
      {!isPhone && <Time text={durationText} />}
    </View>
  );
}

function Time({ text, isFloating = false }) {
  return (
    <AppText
      variant={isFloating ? 'labelStrong' : 'captionStrong'}
      color={colors.textOnStage}
      isTabular
      style={isFloating && styles.floatingTime}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  transport: { flex: 1.5, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wideToggle: { minWidth: 104 },
  slider: { flex: 1, height: sizes.touchTarget },
  floatingTime: { position: 'absolute', top: -spacing.xxs, left: sizes.touchTarget + spacing.sm },
});
