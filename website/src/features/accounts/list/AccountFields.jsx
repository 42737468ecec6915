import { formatGroups, parseGroups } from '@chalkbell/client/admin/groups';
import {
  getGroupsProblem,
  getLoginIdProblem,
  getNameProblem,
} from '@chalkbell/functions/shared/accounts';

import { SelectField, TextField } from '../../../components/index.js';

const ACCESS_OPTIONS = [
  { value: 'student', label: 'Student' },
  { value: 'teacher', label: 'Teacher' },
  { value: 'admin', label: 'Admin (a teacher who manages accounts)' },
];

export function createFormValues({ displayName, loginId, role, isSchoolAdmin, groups }) {
  const access = isSchoolAdmin ? 'admin' : role;
  return { displayName, loginId, access, groupsText: formatGroups(groups) };
}

export function createProfile({ displayName, loginId, access, groupsText }) {
  return {
    displayName: displayName.trim(),
    loginId: loginId.trim(),
    role: access === 'student' ? 'student' : 'teacher',
    isSchoolAdmin: access === 'admin',
    groups: parseGroups(groupsText),
  };
}

export function showLoginIdTaken(form) {
  const message = 'This account ID is already in use. Choose a different one.';
  form.setError('loginId', { message }, { shouldFocus: true });
}

/** The fields of `form` that adding and editing share. */
export default function AccountFields({ form, errors, isOwnAccount = false, roleHint }) {
  const { register } = form;
  return (
    <>
      <TextField
        label="Name"
        autoComplete="off"
        data-autofocus
        error={errors.displayName?.message}
        {...register('displayName', { validate: getNameProblem })}
      />
      <TextField
        label="Account ID"
        hint="They type it to sign in. Capitals don’t matter."
        autoComplete="off"
        autoCapitalize="none"
        spellCheck={false}
        error={errors.loginId?.message}
        {...register('loginId', { validate: getLoginIdProblem })}
      />
      <SelectField
        label="Role"
        hint={isOwnAccount ? 'Only another admin can change your role.' : roleHint}
        options={ACCESS_OPTIONS.filter(({ value }) => !isOwnAccount || value === 'admin')}
        {...register('access')}
      />
      <TextField
        label="Classes (optional)"
        placeholder="7B, Choir"
        autoComplete="off"
        error={errors.groupsText?.message}
        {...register('groupsText', { validate: text => getGroupsProblem(parseGroups(text)) })}
      />
    </>
  );
}
