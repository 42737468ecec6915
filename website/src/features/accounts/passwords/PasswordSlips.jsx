import { formatGroups } from '@chalkbell/client/admin/groups';
import { compareNames } from '@chalkbell/client/admin/watchAccounts';

import { PrintArea } from '../../../components/index.js';

const compareByClass = (a, b) => compareNames(formatGroups(a.groups), formatGroups(b.groups));

/** One slip to cut out for each of `accounts`, class by class. */
export default function PasswordSlips({ accounts, schoolName }) {
  return (
    <PrintArea>
      <div className="grid grid-cols-2">
        {accounts.toSorted(compareByClass).map(({ id, displayName, loginId, password, groups }) => (
          <section
            key={id}
            className="break-inside-avoid border-thin border-dashed border-border-muted p-5 wrap-anywhere"
          >
            <p className="text-caption text-text-secondary">
              {['Chalkbell', schoolName, formatGroups(groups)].filter(Boolean).join(' · ')}
            </p>
            <h2 className="text-heading">
              <bdi>{displayName}</bdi>
            </h2>
            <dl className="my-3 grid grid-cols-[auto_1fr] items-baseline gap-x-4 gap-y-1">
              <dt className="text-caption">Account ID</dt>
              <dd className="font-mono text-body-strong">{loginId}</dd>
              <dt className="text-caption">Password</dt>
              <dd className="font-mono text-heading">{password}</dd>
            </dl>
            <p className="text-caption text-text-secondary">
              Open Chalkbell, scan your class’s code and sign in. Keep this slip private.
            </p>
          </section>
        ))}
      </div>
    </PrintArea>
  );
}
