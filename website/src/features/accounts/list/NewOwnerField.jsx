import { SelectField } from '../../../components/index.js';
import { useAccount } from '../../../session/AccountContext.jsx';

/** Chooses the teacher who gets the classrooms of `formerOwners`. Other props go to the select. */
export default function NewOwnerField({ allAccounts, formerOwners, ...selectProps }) {
  const { id: ownId } = useAccount();
  const formerOwnerIds = new Set(formerOwners.map(({ id }) => id));
  const options = allAccounts
    .filter(({ id, role, disabled }) => role === 'teacher' && !disabled && !formerOwnerIds.has(id))
    .map(({ id, displayName, loginId }) => ({
      value: id,
      label: `${displayName} (${id === ownId ? 'you' : loginId})`,
    }));

  return (
    <SelectField
      label="Give their classrooms to"
      hint="Room codes, courseware and reports stay as they are."
      options={options}
      {...selectProps}
    />
  );
}

export function describeTransfer(classroomCount) {
  if (classroomCount === 0) return '';
  return classroomCount === 1
    ? ' 1 classroom has a new teacher.'
    : ` ${classroomCount} classrooms have a new teacher.`;
}
