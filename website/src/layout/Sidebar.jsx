import { LogOut } from 'lucide-react';
import { NavLink } from 'react-router';

import { Avatar, IconButton } from '../components/index.js';
import LiveNowLinks from '../features/classrooms/LiveNowLinks.jsx';
import { useAccount } from '../session/AccountContext.jsx';
import { useServices } from '../session/ServicesContext.js';
import { NAVIGATION_ITEMS } from './navigationItems.js';

function getLinkClasses({ isActive }) {
  const stateClasses = isActive
    ? 'border-border bg-accent-brand shadow-button-small'
    : 'border-transparent hover:bg-divider active:opacity-60';
  return `flex min-h-12 items-center gap-3 rounded-small border-regular px-4 text-button-small ${stateClasses}`;
}

/** `onNavigate` is called when a link is followed. */
export default function Sidebar({ header, onNavigate }) {
  const account = useAccount();
  const { session } = useServices();
  const items = NAVIGATION_ITEMS.filter(item => item.isVisible(account));

  return (
    <div className="flex h-full flex-col gap-8 overflow-y-auto px-5 pt-8 pb-6">
      <div className="flex items-center justify-between pl-2">{header}</div>
      <nav aria-label="Main" className="flex grow flex-col gap-2">
        {items.map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={path} onClick={onNavigate} className={getLinkClasses}>
            <Icon aria-hidden className="size-5 shrink-0" />
            {label}
          </NavLink>
        ))}
        <LiveNowLinks onNavigate={onNavigate} />
      </nav>
      <div className="flex items-center gap-3">
        <Avatar account={account} />
        <div className="min-w-0 grow">
          <p className="truncate text-body-strong">{account.displayName}</p>
          <p className="truncate text-caption text-text-secondary">{account.schoolName}</p>
        </div>
        <IconButton icon={LogOut} label="Sign out" onClick={() => session.signOut()} />
      </div>
    </div>
  );
}
