import { closeBackends, createTestSchool } from '../support/index.js';
import { joinSession, leaveSessions } from '../support/sessions.js';

export { joinSession };

export function closeSessionsAfterEach() {
  // A lost connection is logged, and several tests lose one on purpose.
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(async () => {
    await leaveSessions();
    await closeBackends();
    jest.restoreAllMocks();
  });
}

/** A live lesson with its lead. `joinStudent(options)` adds a new student to it. */
export async function startLesson() {
  const school = createTestSchool();
  const teacher = await school.addTeacher();
  const classroom = await school.addClassroom();
  const lead = await joinSession(teacher, classroom);
  const joinStudent = async options => joinSession(await school.addStudent(), classroom, options);
  return { school, teacher, classroom, lead, joinStudent };
}

/** Raises the student's hand and grants `stage`, which skips the notice. */
export async function bringOnStage(lead, student, stage) {
  await student.raiseHand();
  await lead.setParticipantStage(student.id, stage);
  await lead.waitForState(state => state.feeds.some(({ id }) => id === student.id));
}

export const NO_CAPTURE = { audio: false, video: null };
