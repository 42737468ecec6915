import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, OfflineBanner } from '../components';
import { useAccount, useIsOnline } from '../context';
import { SignedInAs } from '../features/account/SignedInAs';
import JoinLayout from '../features/joining/JoinLayout';
import { getJoinStep, openJoinStep } from '../features/joining/joinSteps';
import RoleChoiceIntro from '../features/roleChoice/RoleChoiceIntro';
import RoleOptions from '../features/roleChoice/RoleOptions';
import { useCurrentSummary } from '../features/roleChoice/useCurrentSummary';

export default function RoleChoiceScreen({ navigation, route }) {
  const { account, signOut } = useAccount();
  const isOnline = useIsOnline();
  const summary = useCurrentSummary(route.params.summary);
  const [selectedRole, setSelectedRole] = useState(null);
  // The dialog keeps the name that it opened with, even if the summary changes beneath it.
  const [confirmation, setConfirmation] = useState({ isVisible: false, leadName: null });
  const closeConfirmation = () => setConfirmation({ ...confirmation, isVisible: false });
  const { leadName, title } = summary;
  const classRole = selectedRole ?? (leadName ? 'observer' : 'lead');

  // Signing out, or a class that has ended meanwhile, leads to a different step.
  useEffect(() => {
    const step = getJoinStep({ summary, account });
    if (step.route?.name !== route.name && navigation.isFocused()) openJoinStep(navigation, step);
  }, [account, navigation, route.name, summary]);

  function enterClassroom({ shouldReplaceLead }) {
    closeConfirmation();
    const params = { summary, classRole, shouldReplaceLead };
    if (navigation.isFocused()) openJoinStep(navigation, { route: { name: 'Classroom', params } });
  }

  function submitRole() {
    if (classRole === 'lead' && leadName) setConfirmation({ isVisible: true, leadName });
    else enterClassroom({ shouldReplaceLead: false });
  }

  return (
    <View style={styles.screen}>
      <JoinLayout
        intro={<RoleChoiceIntro summary={summary} />}
        footer={<Button label="Join class" isDisabled={!isOnline} onPress={submitRole} />}
      >
        {!isOnline && <OfflineBanner />}
        <RoleOptions leadName={leadName} classRole={classRole} onSelect={setSelectedRole} />
        <SignedInAs onSwitchAccount={signOut} />
      </JoinLayout>
      <ConfirmDialog
        isVisible={confirmation.isVisible}
        icon="repeat"
        title={`Replace ${confirmation.leadName}?`}
        message={`You’ll lead ${title}. ${confirmation.leadName} stays in the class as an observing teacher.`}
        confirmLabel="Replace"
        onConfirm={() => enterClassroom({ shouldReplaceLead: true })}
        onCancel={closeConfirmation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
