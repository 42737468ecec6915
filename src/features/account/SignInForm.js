import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, OfflineBanner, TextField } from '../../components';
import { useIsOnline } from '../../context';
import { colors, spacing, useLayout } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { playErrorHaptic } from '../../utils/haptics';
import { SIGN_IN_RULES } from './signInRules';

function useFieldProps(control, name) {
  const { field, fieldState } = useController({ control, name, rules: SIGN_IN_RULES[name] });
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}

/** `onSubmit({loginId, password})` rejects with the error to show below the password. */
export default function SignInForm({ classroomTitle, onSubmit }) {
  const isOnline = useIsOnline();
  const isShort = useLayout().breakpoint === 'compactHeight';
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { loginId: '', password: '' },
  });
  const loginIdProps = useFieldProps(control, 'loginId');
  const passwordProps = useFieldProps(control, 'password');
  const { isSubmitting } = formState;

  async function submitCredentials({ loginId, password }) {
    try {
      await onSubmit({ loginId: loginId.trim(), password });
    } catch (error) {
      playErrorHaptic();
      setError('password', { type: 'server', message: getErrorMessage(error) });
    }
  }

  function submitForm() {
    if (isOnline && !isSubmitting) handleSubmit(submitCredentials)();
  }

  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      {!isOnline && <OfflineBanner />}
      <View accessible>
        <AppText variant="overline" color={colors.textSecondary}>
          Joining
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {classroomTitle}
        </AppText>
      </View>
      <TextField
        {...loginIdProps}
        label="School account ID"
        icon="user"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...passwordProps}
        label="Password"
        icon="lock"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Sign in"
        isDisabled={!isOnline}
        isLoading={isSubmitting}
        onPress={submitForm}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  shortCard: { gap: spacing.xs, padding: spacing.md },
  button: { marginTop: spacing.xxs },
});
