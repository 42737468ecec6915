import { createAccount } from '@chalkbell/functions/src/accounts/createAccount';
import { hashPassword } from '@chalkbell/functions/src/accounts/passwords';
import { createClassroom } from '@chalkbell/functions/src/classrooms/createClassroom';
import { endClassroom } from '@chalkbell/functions/src/classrooms/endClassroom';

import { ACCOUNTS, CLASSROOMS, PASSWORD, SCHOOL_ID } from './school.js';

async function seedClassroom(services, owner, { state, ...fields }) {
  const classroom = await createClassroom(services, owner, fields);
  if (state === 'ended') await endClassroom.handle(services, { roomId: classroom.roomId }, owner);
}

/** Writes the school of school.js to empty emulators, and resolves to `{accounts}` with their ids. */
export async function seedSchool(services) {
  const passwordHash = await hashPassword(PASSWORD);
  const accounts = await Promise.all(
    ACCOUNTS.map((fields, index) => {
      // The fake video draws a teacher for an id that contains "teacher".
      const id = `${fields.role}${index + 1}-${SCHOOL_ID}`;
      return createAccount(services, { ...fields, id, schoolId: SCHOOL_ID, passwordHash });
    })
  );
  const [owner] = accounts;
  await Promise.all(CLASSROOMS.map(classroom => seedClassroom(services, owner, classroom)));
  return { accounts };
}
