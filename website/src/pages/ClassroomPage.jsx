import { SearchX } from 'lucide-react';
import { useNavigate, useParams } from 'react-router';

import { Button, EmptyState, ErrorState, PageHeader, SkeletonRows } from '../components/index.js';
import ClassroomHeader from '../features/classrooms/ClassroomHeader.jsx';
import DetailsCard from '../features/classrooms/DetailsCard.jsx';
import JoinCard from '../features/classrooms/JoinCard.jsx';
import LessonCard from '../features/classrooms/LessonCard.jsx';
import { useClassroom } from '../features/classrooms/useClassroom.js';
import { useClassroomDialogs } from '../features/classrooms/useClassroomDialogs.jsx';
import CoursewareCard from '../features/courseware/CoursewareCard.jsx';

function MissingClassroom({ isLoading, error, retry }) {
  if (isLoading) return <SkeletonRows label="Loading the classroom" />;
  if (error)
    return <ErrorState title="Couldn’t load this classroom" error={error} onRetry={retry} />;
  return (
    <EmptyState
      icon={SearchX}
      title="Classroom not found"
      message="It may have been deleted, or it belongs to another teacher."
    >
      <Button to="/classrooms" size="small">
        Back to classrooms
      </Button>
    </EmptyState>
  );
}

export default function ClassroomPage() {
  const navigate = useNavigate();
  const { data: storedClassroom, ...status } = useClassroom(useParams().roomId);
  const { dialog, openDialog, classroomToDelete } = useClassroomDialogs({
    onDeleted: () => navigate('/classrooms', { replace: true }),
  });
  // The listener drops a classroom before its deletion has finished.
  const classroom = storedClassroom ?? classroomToDelete;

  return (
    <>
      {classroom ? (
        <>
          <ClassroomHeader classroom={classroom} openDialog={openDialog} />
          <div className="grid gap-8 medium:grid-cols-[minmax(--spacing(80),3fr)_5fr]">
            <JoinCard classroom={classroom} />
            <div className="flex min-w-0 flex-col gap-6">
              {classroom.mode === 'interactive' && (
                <CoursewareCard key={classroom.roomId} classroom={classroom} />
              )}
              <LessonCard classroom={classroom} />
              <DetailsCard classroom={classroom} onEdit={() => openDialog('edit', classroom)} />
            </div>
          </div>
        </>
      ) : (
        <>
          <PageHeader title="Classroom" />
          <MissingClassroom {...status} />
        </>
      )}
      {dialog}
    </>
  );
}
