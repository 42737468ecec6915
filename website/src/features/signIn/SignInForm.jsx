import { Lock, User } from 'lucide-react';
import { useForm } from 'react-hook-form';

import { getErrorMessage, SIGN_IN_RULES } from '../../appModules.js';
import { Button, TextField } from '../../components/index.js';
import { useServices } from '../../session/ServicesContext.js';
import { useIsOnline } from '../../utils/useIsOnline.js';

export default function SignInForm() {
  const { session } = useServices();
  const isOnline = useIsOnline();
  const { formState, handleSubmit, register, setError } = useForm({
    defaultValues: { loginId: '', password: '' },
  });

  async function submitCredentials({ loginId, password }) {
    try {
      await session.signIn({ loginId: loginId.trim(), password });
    } catch (error) {
      setError('password', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <form noValidate onSubmit={handleSubmit(submitCredentials)} className="flex flex-col gap-4">
      <TextField
        {...register('loginId', SIGN_IN_RULES.loginId)}
        label="School account ID"
        icon={User}
        error={formState.errors.loginId?.message}
        autoComplete="username"
        autoCapitalize="none"
        spellCheck={false}
      />
      <TextField
        {...register('password', SIGN_IN_RULES.password)}
        label="Password"
        icon={Lock}
        type="password"
        error={formState.errors.password?.message}
        autoComplete="current-password"
      />
      <Button
        type="submit"
        disabled={!isOnline}
        isLoading={formState.isSubmitting}
        className="mt-1"
      >
        Sign in
      </Button>
    </form>
  );
}
