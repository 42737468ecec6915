import { getPasswordProblem } from '@chalkbell/functions/shared/accounts';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { PASSWORD_LENGTH } from '@chalkbell/functions/shared/limits';
import { useForm } from 'react-hook-form';
import toast from 'react-hot-toast';

import { getErrorMessage, SIGN_IN_RULES } from '../../appModules.js';
import { Button, Notice, TextField } from '../../components/index.js';
import { useAccount } from '../../session/AccountContext.jsx';
import { useServices } from '../../session/ServicesContext.js';

function validateNewPassword(newPassword, { currentPassword }) {
  if (newPassword === '') return 'Type a new password.';
  if (newPassword === currentPassword)
    return 'Choose a password that differs from the current one.';
  return getPasswordProblem(newPassword);
}

function validateRepetition(repeatedPassword, { newPassword }) {
  return repeatedPassword === newPassword || 'The two new passwords don’t match.';
}

export default function PasswordForm() {
  const { session } = useServices();
  const { loginId } = useAccount();
  const { formState, handleSubmit, register, setError } = useForm({
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const { errors, isSubmitting } = formState;

  async function submitPasswords({ currentPassword, newPassword }) {
    try {
      await session.changePassword({ currentPassword, newPassword });
      toast.success('Password changed');
    } catch (error) {
      if (error.reason === ErrorReason.WRONG_CREDENTIALS) {
        const message = 'That isn’t your current password.';
        setError('currentPassword', { message }, { shouldFocus: true });
      } else {
        setError('root', { message: getErrorMessage(error) });
      }
    }
  }

  return (
    <form noValidate onSubmit={handleSubmit(submitPasswords)} className="flex flex-col gap-4">
      {/* Tells a password manager which account's password this is. */}
      <input hidden readOnly autoComplete="username" value={loginId} />
      <TextField
        {...register('currentPassword', SIGN_IN_RULES.password)}
        label="Current password"
        type="password"
        autoComplete="current-password"
        error={errors.currentPassword?.message}
      />
      <TextField
        {...register('newPassword', { validate: validateNewPassword })}
        label="New password"
        type="password"
        autoComplete="new-password"
        hint={`At least ${PASSWORD_LENGTH.min} characters. A few words are easy to remember.`}
        error={errors.newPassword?.message}
      />
      <TextField
        {...register('repeatedPassword', { validate: validateRepetition })}
        label="New password again"
        type="password"
        autoComplete="new-password"
        error={errors.repeatedPassword?.message}
      />
      {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
      <Button type="submit" isLoading={isSubmitting} className="mt-1">
        Change password
      </Button>
    </form>
  );
}
