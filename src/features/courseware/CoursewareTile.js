import { isMediaKind } from '@chalkbell/functions/shared/courseware';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radii } from '../../theme';
import FullScreenGestures from '../stage/FullScreenGestures';
import { useZoom } from '../stage/useZoom';
import LoadError from './LoadError';
import LoadingIndicator from './LoadingIndicator';
import MediaViewer from './MediaViewer';
import PageViewer from './PageViewer';
import { useLoadState } from './useLoadState';

function getLabel({ kind, name, page, pageCount }) {
  return isMediaKind(kind) ? name : `${name}, page ${page} of ${pageCount}`;
}

/**
 * The playing file, as the stage's large or small tile. The viewer takes no touches: the gestures
 * are a layer above it, so a swap or full screen never mounts the viewer again.
 */
export default function CoursewareTile({ playback, isSmall, layoutState, onPickFile }) {
  const { isFullScreen, setFullScreen } = layoutState;
  const { status, aspectRatio, attemptNumber, setReport, retry } = useLoadState(playback.page);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const zoom = useZoom({
    isEnabled: isFullScreen && !isSmall && playback.kind !== 'audio',
    size,
    aspectRatio,
    contentId: playback.page,
  });

  return (
    <View
      testID="courseware"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.tile, (isSmall || !isFullScreen) && styles.rounded]}
    >
      <Animated.View
        accessible
        role="img"
        aria-label={getLabel(playback)}
        aria-busy={status === 'loading'}
        style={[styles.content, zoom.style]}
      >
        {isMediaKind(playback.kind) ? (
          <MediaViewer
            key={attemptNumber}
            playback={playback}
            isSmall={isSmall}
            height={size.height}
            onLoadChange={setReport}
          />
        ) : (
          <PageViewer
            key={attemptNumber}
            playback={playback}
            onLoadChange={setReport}
            onCrash={retry}
          />
        )}
      </Animated.View>
      {status === 'loading' && <LoadingIndicator isSmall={isSmall} />}
      {!isSmall && (
        <View style={StyleSheet.absoluteFill}>
          <FullScreenGestures isFullScreen={isFullScreen} onChange={setFullScreen} zoom={zoom} />
        </View>
      )}
      {status === 'failed' && (
        <LoadError
          name={playback.name}
          isSmall={isSmall}
          height={size.height}
          onRetry={retry}
          onPickFile={onPickFile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden' },
  rounded: { borderRadius: radii.video },
  content: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
