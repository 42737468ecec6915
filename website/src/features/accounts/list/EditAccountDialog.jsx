import { updateAccount } from '@chalkbell/client/admin/adminActions';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { useForm, useWatch } from 'react-hook-form';
import toast from 'react-hot-toast';

import { FormDialog } from '../../../components/index.js';
import { useAccount } from '../../../session/AccountContext.jsx';
import { useServices } from '../../../session/ServicesContext.js';
import AccountFields, {
  createFormValues,
  createProfile,
  showLoginIdTaken,
} from './AccountFields.jsx';
import NewOwnerField, { describeTransfer } from './NewOwnerField.jsx';

export default function EditAccountDialog({ account, allAccounts, onClose }) {
  const { backend } = useServices();
  const { id: ownId } = useAccount();
  const form = useForm({ defaultValues: { ...createFormValues(account), newOwnerId: ownId } });
  const isStudent = useWatch({ control: form.control, name: 'access' }) === 'student';
  const hasRoleChanged = isStudent !== (account.role === 'student');

  async function saveAccount({ newOwnerId, ...values }) {
    const profile = createProfile(values);
    try {
      const input = { ...profile, accountId: account.id, newOwnerId };
      const { transferredClassroomCount } = await updateAccount(backend, input);
      toast.success(`Saved ${profile.displayName}.${describeTransfer(transferredClassroomCount)}`);
      onClose();
    } catch (error) {
      if (error.reason !== ErrorReason.LOGIN_ID_TAKEN) throw error;
      showLoginIdTaken(form);
    }
  }

  return (
    <FormDialog
      title="Edit account"
      form={form}
      submitLabel="Save"
      onSubmit={saveAccount}
      onClose={onClose}
    >
      <AccountFields
        form={form}
        errors={form.formState.errors}
        isOwnAccount={account.id === ownId}
        roleHint={hasRoleChanged ? 'Changing the role signs them out.' : undefined}
      />
      {hasRoleChanged && isStudent && (
        <NewOwnerField
          allAccounts={allAccounts}
          formerOwners={[account]}
          {...form.register('newOwnerId')}
        />
      )}
    </FormDialog>
  );
}
