import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, IconTile } from '../../components';
import { colors, spacing } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useClassroom } from '../classroom/ClassroomContext';
import StageButton from './StageButton';

const TITLE = 'Couldn’t load this file';
const MIN_HEIGHT_WITH_ICON = 196;
const MIN_LARGE_HEIGHT = 340;

/** Covers the tile. The failure is this device's alone, so the class's playback goes on. */
export default function LoadError({ name, isSmall, height, onRetry, onPickFile }) {
  const isLead = useClassroom(selectIsLead);
  useAnnouncement(TITLE);

  if (isSmall) {
    return (
      <View style={[styles.layer, styles.smallLayer]}>
        <IconTile icon="alert-triangle" fill={colors.accentBroadcast} />
      </View>
    );
  }

  return (
    <ScrollView style={styles.layer} contentContainerStyle={styles.content}>
      <EmptyState
        isOnStage
        icon={height >= MIN_HEIGHT_WITH_ICON ? 'alert-triangle' : undefined}
        fill={colors.accentBroadcast}
        size={height >= MIN_LARGE_HEIGHT ? 'large' : 'regular'}
        title={TITLE}
        message={name}
        style={styles.state}
      >
        <StageButton icon="refresh-cw" label="Retry" onPress={onRetry} />
        {isLead && <StageButton label="Pick another file" isAccented onPress={onPickFile} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.stage },
  smallLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.stageRaised,
  },
  content: { flexGrow: 1 },
  state: { padding: spacing.xs },
});
