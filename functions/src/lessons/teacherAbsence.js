import { BROADCASTER_ABSENCE_TIMEOUT_MS } from '../../shared/broadcast.js';
import { TEACHER_ABSENCE_TIMEOUT_MS } from '../../shared/limits.js';
import { getClassroomRefs } from '../references.js';
import { closeLesson } from './lessonLifecycle.js';

// A broadcaster who was taken over is an observer until they leave, and keeps nothing live.
const BROADCAST_POLICY = { timeoutMs: BROADCASTER_ABSENCE_TIMEOUT_MS, classRoles: ['lead'] };
const CLASS_POLICY = { timeoutMs: TEACHER_ABSENCE_TIMEOUT_MS, classRoles: ['lead', 'observer'] };

/** `runQuery` resolves a query to its snapshot, inside or outside a transaction. */
async function hasTeacherAbsenceTimedOut(runQuery, refs, classroom) {
  const { timeoutMs, classRoles } =
    classroom.mode === 'broadcast' ? BROADCAST_POLICY : CLASS_POLICY;
  const isTimedOut = timestamp => timestamp.toMillis() + timeoutMs <= Date.now();
  if (classroom.state !== 'live' || !isTimedOut(classroom.startedAt)) return false;

  const connectedTeachers = await runQuery(
    refs.participants.where('connected', '==', true).where('classRole', 'in', classRoles).limit(1)
  );
  if (!connectedTeachers.empty) return false;

  const teacherAttendance = await runQuery(
    refs.getAttendance(classroom.lessonId).where('role', '==', 'teacher')
  );
  return teacherAttendance.docs
    .flatMap(snapshot => snapshot.get('intervals'))
    .every(interval => isTimedOut(interval.endedAt));
}

/** Finishes a live lesson that has had no teacher connected for its mode's timeout. */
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
