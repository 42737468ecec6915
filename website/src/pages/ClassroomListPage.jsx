import { LayoutGrid, Plus } from 'lucide-react';

import { Button, EmptyState, ErrorState, PageHeader, SkeletonRows } from '../components/index.js';
import ClassroomBrowser from '../features/classrooms/ClassroomBrowser.jsx';
import { useClassrooms } from '../features/classrooms/ClassroomsContext.jsx';
import { useClassroomDialogs } from '../features/classrooms/useClassroomDialogs.jsx';
import { useAccount } from '../session/AccountContext.jsx';
import { formatGreeting } from '../utils/formatGreeting.js';

export default function ClassroomListPage() {
  const account = useAccount();
  const { isLoading, data: classrooms, error, retry } = useClassrooms();
  const { dialog, openDialog } = useClassroomDialogs();

  return (
    <>
      <PageHeader eyebrow={formatGreeting(account)} title="Classrooms">
        <Button icon={Plus} onClick={() => openDialog('create')} className="grow">
          New classroom
        </Button>
      </PageHeader>
      {isLoading && <SkeletonRows label="Loading classrooms" />}
      {error && <ErrorState title="Couldn’t load your classrooms" error={error} onRetry={retry} />}
      {classrooms?.length === 0 && (
        <EmptyState
          icon={LayoutGrid}
          title="No classrooms yet"
          message="Make one for each group you teach, and share its invitation once. The same code works for every lesson."
        >
          <Button variant="secondary" size="small" onClick={() => openDialog('create')}>
            Create your first classroom
          </Button>
        </EmptyState>
      )}
      {classrooms?.length > 0 && (
        <ClassroomBrowser classrooms={classrooms} openDialog={openDialog} />
      )}
      {dialog}
    </>
  );
}
