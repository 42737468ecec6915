import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Avatar, controlStyles, Logo } from '../../components';
import { useAccount } from '../../context';
import { colors, sizes, spacing } from '../../theme';

export default function ScanHeader({ onSwitchAccount }) {
  const { account } = useAccount();

  return (
    <View style={styles.header}>
      <Logo />
      {account && (
        <Pressable
          role="button"
          aria-label={`Signed in as ${account.displayName}. Not you?`}
          onPress={onSwitchAccount}
          style={({ pressed }) => [styles.account, pressed && controlStyles.flatPressed]}
        >
          <View style={styles.text}>
            <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
              {account.displayName}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary} style={styles.link}>
              Not you?
            </AppText>
          </View>
          <Avatar
            accountId={account.id}
            name={account.displayName}
            isLead={account.role === 'teacher'}
            size={sizes.touchTarget}
          />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  account: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  name: { textAlign: 'right' },
  link: { textAlign: 'right', textDecorationLine: 'underline' },
});
