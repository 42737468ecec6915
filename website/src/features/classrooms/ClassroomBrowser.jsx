import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { SearchX } from 'lucide-react';
import { useState } from 'react';

import { Button, EmptyState, SearchField, Tabs } from '../../components/index.js';
import { matchesSearch } from '../../utils/matchesSearch.js';
import ClassroomTable from './ClassroomTable.jsx';
import LiveCard from './LiveCard.jsx';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'ended', label: 'Ended' },
];

/** The live cards, and the table with its filters. */
export default function ClassroomBrowser({ classrooms, openDialog }) {
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const liveClassrooms = classrooms.filter(({ state }) => state === 'live');
  const matches = classrooms.filter(
    ({ roomId, title, state }) =>
      (filter === 'all' || state === filter) &&
      matchesSearch([title, roomId, formatRoomCode(roomId)], query)
  );

  function clearFilters() {
    setFilter('all');
    setQuery('');
  }

  return (
    <div className="flex flex-col gap-6">
      {liveClassrooms.map(classroom => (
        <LiveCard
          key={classroom.roomId}
          classroom={classroom}
          onShare={() => openDialog('share', classroom)}
        />
      ))}
      <div className="flex justify-between gap-3 max-medium:flex-col">
        <Tabs label="Status" options={FILTERS} value={filter} onChange={setFilter} />
        <SearchField
          label="Search classrooms"
          value={query}
          onChange={setQuery}
          className="medium:w-70"
        />
      </div>
      {matches.length > 0 ? (
        <ClassroomTable classrooms={matches} openDialog={openDialog} />
      ) : (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={query.trim() ? 'No classrooms match' : `No ${filter} classrooms`}
          message={
            query.trim() ? 'Try another title or room code.' : 'Your classrooms are under All.'
          }
        >
          <Button variant="secondary" size="small" onClick={clearFilters}>
            Show all classrooms
          </Button>
        </EmptyState>
      )}
    </div>
  );
}
