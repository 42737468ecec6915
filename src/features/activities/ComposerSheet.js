import { StyleSheet } from 'react-native';

import { Button, FieldError, Sheet } from '../../components';
import { useLayout } from '../../theme';
import { useClassroom, useIsConnected } from '../classroom/ClassroomContext';
import { useIsKeyboardVisible } from '../classroom/useIsKeyboardVisible';
import { ACTIVITY_THEMES } from './activityThemes';
import { useActivityViews } from './ActivityViews';
import { useOnChange } from './useOnChange';

/**
 * The sheet that starts an activity of `kind`. It gives way to the live view, and calls `onOpened`,
 * when the activity arrives, which also happens when the response to the start was lost.
 */
export default function ComposerSheet({
  kind,
  subtitle,
  errorMessage,
  isStarting,
  onStart,
  onOpened,
  children,
}) {
  const { title, icon, accent } = ACTIVITY_THEMES[kind];
  const { isExpanded, collapseView, switchToView } = useActivityViews();
  const isConnected = useIsConnected();
  const { activityId, phase } = useClassroom(state => ({
    activityId: state[kind]?.id,
    phase: state[kind]?.phase,
  }));
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard of a phone in landscape, the footer would leave no room for a field.
  const isCramped = useLayout().breakpoint === 'compactHeight' && isKeyboardVisible;
  const viewName = `${kind}Composer`;
  const noun = title.toLowerCase();

  useOnChange(activityId, () => {
    if (phase !== 'open') return;
    onOpened?.();
    if (isExpanded(viewName)) switchToView(kind);
  });

  return (
    <Sheet
      isVisible={isExpanded(viewName)}
      title={`New ${noun}`}
      subtitle={subtitle}
      icon={icon}
      accent={accent}
      onClose={() => collapseView(viewName)}
      footer={
        !isCramped && (
          <>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            <Button
              label={`Start ${noun}`}
              icon="play"
              accent={accent}
              isDisabled={!isConnected}
              isLoading={isStarting}
              onPress={onStart}
            />
          </>
        )
      }
    >
      {children}
      {activityId && phase !== 'open' && (
        <Button
          variant="text"
          icon="bar-chart-2"
          label={`See the last ${noun}`}
          onPress={() => switchToView(kind)}
          style={styles.lastResults}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lastResults: { alignSelf: 'center' },
});
