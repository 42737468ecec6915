import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton } from '../../components';
import { borderWidths, colors, radii, sizes, spacing, useLayout } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import ElapsedTime from '../classroom/ElapsedTime';
import ConnectionQuality from '../connection/ConnectionQuality';

const TEXT_PROPS = { variant: 'captionStrong', color: colors.textOnStage };

function Pill({ style, ...viewProps }) {
  return <View style={[styles.pill, style]} {...viewProps} />;
}

function LivePills() {
  const isOnAir = useClassroom(state => state.feeds.some(feed => feed.id === state.accountId));
  useAnnouncement(isOnAir ? 'You’re live' : null);

  return (
    <>
      <Pill style={[styles.statusPill, !isOnAir && styles.offAirPill]}>
        <View style={styles.dot} />
        <AppText variant="overline">{isOnAir ? 'Live' : 'Off air'}</AppText>
      </Pill>
      <Pill>
        <ElapsedTime {...TEXT_PROPS} />
      </Pill>
    </>
  );
}

function ViewerCount() {
  const viewerCount = useClassroom(state => state.viewerCount);
  if (viewerCount === null) return null;

  return (
    <Pill>
      <Icon name="eye" size={sizes.iconBadge} color={colors.textOnStage} />
      <AppText {...TEXT_PROPS} isTabular>
        {`${viewerCount.toLocaleString()} watching`}
      </AppText>
    </Pill>
  );
}

function PreviewNote() {
  return (
    <Pill style={styles.previewPill}>
      <Icon name="eye-off" size={sizes.iconBadge} />
      <AppText variant="captionStrong" style={styles.title}>
        Preview. Only you can see this.
      </AppText>
    </Pill>
  );
}

export default function BroadcastTopBar({ title, isLive }) {
  const session = useSession();
  const isNarrow = useLayout().breakpoint === 'compact';
  const audience = isLive ? <ViewerCount /> : <PreviewNote />;

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {isLive ? (
          <LivePills />
        ) : (
          <IconButton icon="x" label="Close" variant="onStage" onPress={session.leave} />
        )}
        {!isNarrow && audience}
        <Pill style={styles.titlePill}>
          <AppText {...TEXT_PROPS} role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {isLive && <ConnectionQuality isSmall isOnStage />}
        </Pill>
      </View>
      {isNarrow && <View style={styles.row}>{audience}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.stage,
    borderRadius: radii.pill,
  },
  statusPill: {
    gap: 6,
    backgroundColor: colors.accentBroadcast,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
  },
  offAirPill: { backgroundColor: colors.surfaceMuted },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textPrimary },
  previewPill: { flexShrink: 1, backgroundColor: colors.accentBrand },
  titlePill: { flexShrink: 1, marginLeft: 'auto' },
  title: { flexShrink: 1 },
});
