import { createAccount } from '@chalkbell/functions/src/accounts/createAccount';
import { hashPassword } from '@chalkbell/functions/src/accounts/passwords';
import { createClassroom } from '@chalkbell/functions/src/classrooms/createClassroom';
import { endClassroom } from '@chalkbell/functions/src/classrooms/endClassroom';
import { createSchool } from '@chalkbell/functions/src/schools/createSchool';

import { ACCOUNTS, CLASSROOMS, PASSWORD, SCHOOL_ID, SCHOOL_NAME } from './school.js';
import { seedCourseware } from './seedCourseware.js';

async function seedClassroom(services, owner, { state, ...fields }) {
  const classroom = await createClassroom(services, owner, fields);
  if (state === 'ended') await endClassroom.handle(services, { roomId: classroom.roomId }, owner);
}

/** Writes the school of school.js to empty emulators, and resolves to `{accounts}` with their ids. */
export async function seedSchool(services) {
  const passwordHash = await hashPassword(PASSWORD);
  const [adminFields, ...otherFields] = ACCOUNTS.map((fields, index) => ({
    ...fields,
    // The fake video draws a teacher for an id that contains "teacher".
    id: `${fields.role}${index + 1}-${SCHOOL_ID}`,
    schoolId: SCHOOL_ID,
    passwordHash,
  }));
  const { admin } = await createSchool(services, { id: SCHOOL_ID, name: SCHOOL_NAME }, adminFields);
  const others = await Promise.all(otherFields.map(fields => createAccount(services, fields)));
  await Promise.all(CLASSROOMS.map(classroom => seedClassroom(services, admin, classroom)));
  await seedCourseware(services, CLASSROOMS[0].roomId);
  return { accounts: [admin, ...others] };
}
