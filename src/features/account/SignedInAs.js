import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button } from '../../components';
import { useAccount } from '../../context';
import { colors, spacing } from '../../theme';

/** Shows whose account is in use, since families and schools share devices. */
export function SignedInAs({ onSwitchAccount }) {
  const { account } = useAccount();
  if (!account) return null;

  return (
    <View style={styles.row}>
      <Avatar
        accountId={account.id}
        name={account.displayName}
        isLead={account.role === 'teacher'}
      />
      <View accessible style={styles.text}>
        <AppText variant="label" color={colors.textSecondary}>
          Signed in as
        </AppText>
        <AppText variant="buttonSmall" numberOfLines={1}>
          {account.displayName}
        </AppText>
      </View>
      <Button variant="secondary" size="small" label="Not you?" onPress={onSwitchAccount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
