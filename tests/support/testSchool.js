import { randomBytes } from 'node:crypto';

import { createAccount } from '@chalkbell/functions/src/accounts/createAccount';
import { hashPassword } from '@chalkbell/functions/src/accounts/passwords';
import { createClassroom } from '@chalkbell/functions/src/classrooms/createClassroom';

import { firestore as sharedFirestore } from './admin.js';

const TEST_PASSWORD = 'test-password';

const hashPromiseByPassword = new Map();

function getPasswordHash(password) {
  if (!hashPromiseByPassword.has(password)) {
    hashPromiseByPassword.set(password, hashPassword(password));
  }
  return hashPromiseByPassword.get(password);
}

/** A school that shares no id with any other, so tests need no reset and can run in parallel. */
export function createTestSchool({ firestore = sharedFirestore } = {}) {
  const schoolId = randomBytes(6).toString('hex');
  let accountCount = 0;
  let firstTeacherPromise;

  async function addAccount(role, { password = TEST_PASSWORD, ...overrides }) {
    accountCount += 1;
    const fields = {
      // The fake video draws a teacher for an id that contains "teacher".
      id: `${role}${accountCount}-${schoolId}`,
      schoolId,
      role,
      loginId: `${role}${accountCount}.${schoolId}`,
      displayName: `${role === 'teacher' ? 'Teacher' : 'Student'} ${accountCount}`,
      ...overrides,
    };
    const passwordHash = await getPasswordHash(password);
    return { ...(await createAccount({ firestore }, { ...fields, passwordHash })), password };
  }

  function addTeacher(overrides = {}) {
    const teacherPromise = addAccount('teacher', overrides);
    firstTeacherPromise ??= teacherPromise;
    return teacherPromise;
  }

  /** `owner` defaults to the school's first teacher. `overrides` are stored as they are. */
  async function addClassroom({
    owner,
    roomId,
    title = 'Science 7B',
    mode = 'interactive',
    ...overrides
  } = {}) {
    const ownerAccount = owner ?? (await (firstTeacherPromise ?? addTeacher()));
    const classroom = await createClassroom({ firestore }, ownerAccount, { roomId, title, mode });
    if (Object.keys(overrides).length > 0) {
      await firestore.doc(`classrooms/${classroom.roomId}`).update(overrides);
    }
    return { ...classroom, ...overrides };
  }

  return {
    schoolId,
    addTeacher,
    addStudent: (overrides = {}) => addAccount('student', overrides),
    addClassroom,
  };
}
