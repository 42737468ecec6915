import { getInitials, selectByKey } from '../appModules.js';

const STUDENT_FILLS = [
  'bg-accent-quiz',
  'bg-accent-courseware',
  'bg-accent-inspection',
  'bg-accent-stage',
  'bg-accent-check-in',
];

/** Decorative: the name is always written beside it. `account` is `{id, displayName, role}`. */
export default function Avatar({ account }) {
  const fill =
    account.role === 'teacher' ? 'bg-accent-brand' : selectByKey(STUDENT_FILLS, account.id);

  return (
    <span
      aria-hidden
      className={`flex size-10 shrink-0 items-center justify-center rounded-pill text-caption-strong ${fill}`}
    >
      {getInitials(account.displayName)}
    </span>
  );
}
