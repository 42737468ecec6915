import { getClassroomSummary } from '@chalkbell/client/callables';
import { StyleSheet } from 'react-native';

import { AppText } from '../components';
import { useAccount, useServices } from '../context';
import SignInForm from '../features/account/SignInForm';
import SignInIntro from '../features/account/SignInIntro';
import JoinLayout from '../features/joining/JoinLayout';
import { getJoinStep, openJoinStep } from '../features/joining/joinSteps';
import { colors, spacing } from '../theme';

export default function SignInScreen({ navigation, route }) {
  const { backend } = useServices();
  const { signIn } = useAccount();
  const { roomId, title } = route.params.summary;

  async function signInAndContinue(credentials) {
    const account = await signIn(credentials);
    // Only a signed-in account is told the teachers' names. Joining works without them.
    const summary = await getClassroomSummary(backend, { roomId }).catch(
      () => route.params.summary
    );
    if (navigation.isFocused()) openJoinStep(navigation, getJoinStep({ summary, account }));
  }

  return (
    <JoinLayout hasBand intro={<SignInIntro />}>
      <SignInForm classroomTitle={title} onSubmit={signInAndContinue} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.help}>
        Forgot your password? Ask your school.
      </AppText>
    </JoinLayout>
  );
}

const styles = StyleSheet.create({
  help: { marginTop: 'auto', paddingTop: spacing.xxs, textAlign: 'center' },
});
