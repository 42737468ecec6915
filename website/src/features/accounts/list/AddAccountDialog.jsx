import { createAccounts } from '@chalkbell/client/admin/adminActions';
import { createPasswordBatch } from '@chalkbell/client/admin/passwordBatch';
import { AccountStatus, getPasswordProblem } from '@chalkbell/functions/shared/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import toast from 'react-hot-toast';

import { FormDialog, TextField } from '../../../components/index.js';
import { useServices } from '../../../session/ServicesContext.js';
import AccountFields, { createProfile, showLoginIdTaken } from './AccountFields.jsx';

const DEFAULT_VALUES = {
  displayName: '',
  loginId: '',
  access: 'student',
  groupsText: '',
  password: '',
};

/** When the password is generated, `onPasswordBatch(batch)` receives the finished batch. */
export default function AddAccountDialog({ onPasswordBatch, onClose }) {
  const { backend } = useServices();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { errors } = form.formState;
  const [batchByValues] = useState(() => new Map());

  // Submitting the same values again repeats their batch, in case only the response was lost.
  function getBatch({ password, ...values }) {
    const account = { ...createProfile(values), password: password || null };
    const key = JSON.stringify(account);
    if (!batchByValues.has(key)) {
      const sendEntries = (batchId, accounts) => createAccounts(backend, { batchId, accounts });
      batchByValues.set(key, createPasswordBatch([account], sendEntries));
    }
    return batchByValues.get(key);
  }

  async function addAccount(values) {
    const batch = getBatch(values);
    await batch.run();
    const [{ status, displayName, isPasswordGenerated }] = batch.getResults();
    if (status !== AccountStatus.CREATED) {
      showLoginIdTaken(form);
      return;
    }
    if (isPasswordGenerated) onPasswordBatch(batch);
    else toast.success(`Added ${displayName}.`);
    onClose();
  }

  return (
    <FormDialog
      title="Add account"
      form={form}
      submitLabel="Add account"
      onSubmit={addAccount}
      onClose={onClose}
    >
      <AccountFields form={form} errors={errors} />
      <TextField
        label="Password (optional)"
        hint="Leave it empty, and Chalkbell makes one."
        type="password"
        autoComplete="new-password"
        error={errors.password?.message}
        {...form.register('password', {
          validate: password => (password === '' ? undefined : getPasswordProblem(password)),
        })}
      />
    </FormDialog>
  );
}
