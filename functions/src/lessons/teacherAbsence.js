import { TEACHER_ABSENCE_TIMEOUT_MS } from '../../shared/limits.js';
import { getClassroomRefs } from '../references.js';
import { closeLesson } from './lessonLifecycle.js';

/** `runQuery` resolves a query to its snapshot, inside or outside a transaction. */
async function hasTeacherAbsenceTimedOut(runQuery, refs, classroom) {
  const isTimedOut = timestamp => timestamp.toMillis() + TEACHER_ABSENCE_TIMEOUT_MS <= Date.now();
  if (classroom.state !== 'live' || !isTimedOut(classroom.startedAt)) return false;

  const connectedTeachers = await runQuery(
    refs.participants
      .where('connected', '==', true)
      .where('classRole', 'in', ['lead', 'observer'])
      .limit(1)
  );
  if (!connectedTeachers.empty) return false;

  const teacherAttendance = await runQuery(
    refs.getAttendance(classroom.lessonId).where('role', '==', 'teacher')
  );
  return teacherAttendance.docs
    .flatMap(snapshot => snapshot.get('intervals'))
    .every(interval => isTimedOut(interval.endedAt));
}

/** Finishes a live lesson that has had no teacher connected for TEACHER_ABSENCE_TIMEOUT_MS. */
export async function finishLessonIfAbandoned(services, roomId) {
  const refs = getClassroomRefs(services.firestore, roomId);

  // This runs every few seconds for each classroom, so the usual answer takes no lock.
  const classroomSnapshot = await refs.classroom.get();
  if (!classroomSnapshot.exists) return;
  if (!(await hasTeacherAbsenceTimedOut(query => query.get(), refs, classroomSnapshot.data())))
    return;

  await closeLesson(services, {
    roomId,
    nextState: 'scheduled',
    shouldClose: (classroom, transaction) =>
      hasTeacherAbsenceTimedOut(query => transaction.get(query), refs, classroom),
  });
}
