import { compareNames } from '@chalkbell/client/admin/watchAccounts';
import { ChevronDown } from 'lucide-react';
import { useMemo } from 'react';

import { SearchField, Tabs } from '../../../components/index.js';
import { FILTER_OPTIONS } from './accountFilters.js';

/** `onChange` receives the fields of `criteria` that changed. */
export default function AccountToolbar({ accounts, criteria, onChange }) {
  const groups = useMemo(() => {
    const names = new Set([criteria.group, ...accounts.flatMap(account => account.groups)]);
    return [...names].filter(Boolean).sort(compareNames);
  }, [accounts, criteria.group]);

  return (
    <div className="flex flex-wrap gap-3">
      <Tabs
        label="Show"
        options={FILTER_OPTIONS}
        value={criteria.filter}
        onChange={filter => onChange({ filter })}
        className="max-medium:w-full"
      />
      <div className="flex grow basis-88 gap-3">
        {groups.length > 0 && (
          <div className="relative flex shrink-0 items-center">
            <select
              aria-label="Class"
              value={criteria.group}
              onChange={event => onChange({ group: event.target.value })}
              className="h-touch-target w-35 appearance-none truncate rounded-small border-regular border-border bg-surface pr-8 pl-3.5 text-field focus-visible:-outline-offset-3"
            >
              <option value="">All classes</option>
              {groups.map(group => (
                <option key={group}>{group}</option>
              ))}
            </select>
            <ChevronDown
              aria-hidden
              className="pointer-events-none absolute right-3 size-icon-small"
            />
          </div>
        )}
        <SearchField
          label="Search accounts"
          value={criteria.searchText}
          onChange={searchText => onChange({ searchText })}
          className="min-w-0 grow"
        />
      </div>
    </div>
  );
}
