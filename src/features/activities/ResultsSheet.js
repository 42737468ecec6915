import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '../../components';
import { colors, spacing } from '../../theme';
import { useIsConnected } from '../classroom/ClassroomContext';
import { useAction } from '../classroom/useAction';
import ActivityChip from './ActivityChip';
import { ACTIVITY_THEMES } from './activityThemes';
import { useActivityViews } from './ActivityViews';
import CountdownRing from './CountdownRing';
import { useOnChange } from './useOnChange';

/** The lead's sheet of a live or closed activity. Other props go to the Sheet. */
export default function ResultsSheet({ kind, activity, onEndEarly, children, ...sheetProps }) {
  const { icon, accent } = ACTIVITY_THEMES[kind];
  const { isExpanded, collapseView, isResultUnseen, markResultSeen } = useActivityViews();
  const isConnected = useIsConnected();
  const [endEarly, isEnding] = useAction(onEndEarly);
  const isVisible = isExpanded(kind);
  const collapse = () => collapseView(kind);

  const isShowingNewResult = isVisible && isResultUnseen(kind, activity);
  useOnChange(isShowingNewResult, () => {
    if (isShowingNewResult) markResultSeen(kind, activity.id);
  });

  const liveProps = {
    accessory: <CountdownRing activity={activity} color={accent} />,
    closeButton: null,
    footer: (
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Hide"
          icon="chevron-down"
          onPress={collapse}
          style={styles.hideButton}
        />
        <Button
          label="End early"
          icon="stop-circle"
          accent={colors.accentBroadcast}
          isDisabled={!isConnected}
          isLoading={isEnding}
          onPress={() => endEarly()}
          style={styles.endButton}
        />
      </View>
    ),
  };
  const closedProps = { footer: <Button label="Done" accent={accent} onPress={collapse} /> };

  return (
    <Sheet
      isVisible={isVisible}
      icon={icon}
      accent={accent}
      onClose={collapse}
      {...(activity.phase === 'open' ? liveProps : closedProps)}
      {...sheetProps}
    >
      <ActivityChip kind={kind === 'quiz' ? 'checkIn' : 'quiz'} style={styles.otherActivity} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  hideButton: { flexGrow: 1 },
  endButton: { flexGrow: 4 },
  otherActivity: { alignSelf: 'flex-start' },
});
