import { formatGroups } from '@chalkbell/client/admin/groups';

import { Avatar } from '../../components/index.js';

function getRoleLabel({ role, isSchoolAdmin }) {
  if (isSchoolAdmin) return 'Admin';
  return role === 'teacher' ? 'Teacher' : 'Student';
}

/** `renderPhoneDetails(account)` repeats the facts of the columns that a phone hides. */
export function createNameColumn(renderPhoneDetails) {
  return {
    key: 'name',
    header: 'Account',
    renderCell: account => (
      <div className="flex items-center gap-3">
        <span className="max-medium:hidden">
          <Avatar account={{ ...account, id: account.id ?? account.loginId }} />
        </span>
        <div className="min-w-0 wrap-anywhere">
          <p className="text-body-strong">
            <bdi>{account.displayName}</bdi>
          </p>
          <p className="text-caption text-text-secondary">
            <bdi>{account.loginId}</bdi>
          </p>
          <div className="text-caption text-text-secondary medium:hidden">
            {renderPhoneDetails(account)}
          </div>
        </div>
      </div>
    ),
  };
}

export function formatRoleAndClass(account) {
  return [getRoleLabel(account), formatGroups(account.groups)].filter(Boolean).join(' · ');
}

export const ROLE_COLUMN = {
  key: 'role',
  header: 'Role',
  className: 'max-medium:hidden',
  renderCell: getRoleLabel,
};

export const CLASS_COLUMN = {
  key: 'groups',
  header: 'Class',
  className: 'max-w-48 min-w-20 wrap-anywhere max-medium:hidden',
  renderCell: ({ groups }) => formatGroups(groups),
};
