import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyState, ScreenContent } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { useAndroidBack } from '../../utils/useAndroidBack';
import { SignedInAs } from '../account/SignedInAs';
import ReconnectOverlay from '../connection/ReconnectOverlay';
import { useSession } from './ClassroomContext';

/** Shown until the classroom has loaded. `error` is why joining failed, or null. */
export default function JoiningStep({ title, error, onRetry, onSwitchAccount }) {
  const session = useSession();
  useAndroidBack(session.leave);

  return (
    <View style={styles.screen}>
      <ScreenContent>
        <SafeAreaView style={styles.screen}>
          <ScrollView contentContainerStyle={styles.column}>
            {error ? (
              <EmptyState
                size="large"
                icon="alert-circle"
                fill={colors.accentBroadcast}
                title={`Couldn’t join ${title}`}
                message={getErrorMessage(error)}
              />
            ) : (
              <EmptyState size="large" icon="users" title={`Joining ${title}…`}>
                <ActivityIndicator aria-label="Joining" size="large" color={colors.textPrimary} />
              </EmptyState>
            )}
            <SignedInAs onSwitchAccount={onSwitchAccount} />
            {error && <Button label="Try again" icon="refresh-cw" onPress={onRetry} />}
            <Button variant="secondary" label="Cancel" onPress={session.leave} />
          </ScrollView>
        </SafeAreaView>
      </ScreenContent>
      <ReconnectOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.joinColumn,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.screenInset,
  },
});
