import { selectLead } from '@chalkbell/client/classroom/selectors';
import { STAGE_NOTICE_DURATION_MS } from '@chalkbell/functions/shared/limits';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Dialog, Icon, ProgressRing } from '../../components';
import { useServices } from '../../context';
import { colors, radii, spacing, useLayout } from '../../theme';
import { playSuccessHaptic } from '../../utils/haptics';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';
import { useCurrentTime } from '../classroom/useCurrentTime';

const TEXTS_BY_STAGE = {
  video: { title: 'You’re going on video', effect: 'Everyone will see and hear you.' },
  voice: { title: 'You’re going on voice', effect: 'Everyone will hear you.' },
};

/** The countdown before someone who did not raise a hand goes on stage. */
export default function StageNotice() {
  const session = useSession();
  const notice = useClassroom(state => state.stageNotice);
  const leadName = useClassroom(state => selectLead(state)?.displayName ?? 'Your teacher');
  const isShort = useLayout().breakpoint === 'compactHeight';
  const isVisible = Boolean(notice?.deadlineMs);
  // The last notice stays on screen while the dialog fades out.
  const [shownNotice, setShownNotice] = useState(notice);
  if (isVisible && notice !== shownNotice) setShownNotice(notice);

  const { stage = 'voice', deadlineMs } = shownNotice ?? {};
  const { title, effect } = TEXTS_BY_STAGE[stage];
  const lowerStage = lowerStageName => session.lowerOwnStage(lowerStageName).catch(showErrorToast);

  useAnnouncement(isVisible ? `${title}. ${effect}` : null);
  useEffect(() => {
    if (isVisible) playSuccessHaptic();
  }, [isVisible]);

  return (
    <Dialog isVisible={isVisible} label={title} contentStyle={styles.content}>
      {stage === 'video' && (
        <OwnPreview style={isShort ? styles.shortPreview : styles.tallPreview} />
      )}
      <View style={styles.summary}>
        <Countdown deadlineMs={deadlineMs} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {`${leadName} picked you. ${effect}`}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Not now"
          onPress={() => lowerStage('none')}
          style={styles.action}
        />
        {stage === 'video' && (
          <Button
            label="Voice only"
            accent={colors.accentStage}
            onPress={() => lowerStage('voice')}
            style={styles.action}
          />
        )}
      </View>
    </Dialog>
  );
}

function OwnPreview({ style }) {
  const { VideoView } = useServices();
  const source = useClassroom(state => (state.stageNotice ? state.localVideo : null));

  return (
    <View testID="own-preview" style={[styles.preview, style]}>
      <Icon name="video" size={32} color={colors.textOnStageSecondary} />
      {source && (
        <VideoView
          source={source}
          isMirrored
          isOverlay
          fit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Badge
        label="Only you can see this"
        icon="lock"
        fill={colors.stage}
        color={colors.textOnStage}
        style={styles.previewLabel}
      />
    </View>
  );
}

function Countdown({ deadlineMs }) {
  const remainingMs = Math.min(STAGE_NOTICE_DURATION_MS, deadlineMs - useCurrentTime(100));

  return (
    <ProgressRing
      size={56}
      color={colors.accentStage}
      progress={remainingMs / STAGE_NOTICE_DURATION_MS}
    >
      <AppText variant="title" isTabular allowFontScaling={false}>
        {Math.max(1, Math.ceil(remainingMs / 1_000))}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.stageRaised,
    borderRadius: radii.video,
    overflow: 'hidden',
  },
  tallPreview: { height: 190 },
  shortPreview: { width: 210, height: 140, alignSelf: 'center' },
  previewLabel: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
