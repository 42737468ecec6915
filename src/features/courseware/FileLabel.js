import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { isMediaKind } from '@chalkbell/functions/shared/courseware';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { colors, spacing, useLayout } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import { formatDuration } from '../classroom/formatDuration';
import { KIND_STYLES } from './kindStyles';
import { useMediaState } from './useMediaState';

const MAX_FONT_SCALE = 1.3;

/** The playing file's name, and where the class is in it. */
export default function FileLabel({ playback }) {
  const isLead = useClassroom(selectIsLead);
  const { isPhone } = useLayout();
  const { kind, name, page, pageCount } = playback;

  return (
    <View style={[styles.label, isPhone && styles.phoneLabel]}>
      <Icon name={KIND_STYLES[kind].icon} size={20} color={colors.accentCourseware} />
      <View style={styles.texts}>
        <AppText
          variant={isPhone ? 'captionStrong' : 'bodyStrong'}
          color={colors.textOnStage}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name}
        </AppText>
        <AppText
          variant={isPhone ? 'label' : 'caption'}
          color={colors.textOnStageSecondary}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isMediaKind(kind) && <MediaStatus playback={playback} isLead={isLead} />}
          {!isMediaKind(kind) &&
            (isLead ? 'Everyone sees this page' : `Page ${page} of ${pageCount}`)}
        </AppText>
      </View>
    </View>
  );
}

function MediaStatus({ playback, isLead }) {
  const { positionSec, isPlaying, hasEnded } = useMediaState(playback);
  const { isPhone } = useLayout();
  // A tablet's transport has the times beside its slider.
  if (isLead && !isPhone) return `Everyone ${playback.kind === 'audio' ? 'hears' : 'sees'} this`;

  const times = `${formatDuration(positionSec)} / ${formatDuration(playback.durationSec)}`;
  if (isPlaying || isLead) return times;
  return `${hasEnded ? 'Ended' : 'Paused'} · ${times}`;
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  phoneLabel: { gap: spacing.xs, paddingLeft: spacing.xxs },
  texts: { flex: 1 },
});
