import { findOwnResponse } from '@chalkbell/client/classroom/activities/results';
import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { Pressable, StyleSheet } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { borderWidths, colors, radii, sizes, spacing } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import { formatDuration } from '../classroom/formatDuration';
import { ACTIVITY_THEMES } from './activityThemes';
import { useActivityViews } from './ActivityViews';
import { describeDuration } from './formatCount';
import { useRemainingSec } from './useRemainingSec';

const CHIP_HEIGHT = 36;

/** Leads back to the open activity of `kind`. The lead's stays until they have seen the results. */
export default function ActivityChip({ kind, style }) {
  const activity = useClassroom(state => state[kind]);
  const isLead = useClassroom(selectIsLead);
  const { isResultUnseen } = useActivityViews();

  if (activity?.phase === 'open') return <OpenChip kind={kind} activity={activity} style={style} />;
  const hasResults = activity?.phase === 'expired' || isResultUnseen(kind, activity);
  if (!isLead || !hasResults) return null;

  const text = `${ACTIVITY_THEMES[kind].title} results`;
  return <Chip kind={kind} text={text} label={text} style={style} />;
}

function OpenChip({ kind, activity, style }) {
  const remainingSec = useRemainingSec(activity);
  const hasResponded = useClassroom(
    state => !selectIsLead(state) && Boolean(findOwnResponse(activity, state.accountId))
  );
  const { title } = ACTIVITY_THEMES[kind];

  return (
    <Chip
      kind={kind}
      icon={hasResponded ? 'check-circle' : undefined}
      text={title}
      time={formatDuration(remainingSec)}
      label={`${title}${hasResponded ? ', done' : ''}, ${describeDuration(remainingSec)} left`}
      style={style}
    />
  );
}

function Chip({ kind, icon = ACTIVITY_THEMES[kind].icon, text, time, label, style }) {
  const { switchToView } = useActivityViews();

  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() => switchToView(kind)}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: ACTIVITY_THEMES[kind].accent },
        pressed ? controlStyles.raisedSmallPressed : controlStyles.raisedSmall,
        style,
      ]}
    >
      <Icon name={icon} size={sizes.iconSmall} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      {time ? (
        <AppText variant="captionStrong" isTabular>
          {time}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
