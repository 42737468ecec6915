import { getSchools } from '@chalkbell/functions/src/schools/createSchool';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { CommandError } from './runCommand.js';

/** Returns the services of `projectId`, with the operator's Application Default Credentials. */
export function connectToProject(projectId = process.env.GCLOUD_PROJECT) {
  if (!projectId) throw new CommandError('Pass --project <id>, or set GCLOUD_PROJECT.');
  // An operator's computer has no cloud metadata server, and the SDK would wait for one.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  return { firestore: getFirestore(initializeApp({ projectId })) };
}

/** Resolves to `{id, name}` of `schoolId`, or without one of the project's only school. */
export async function findSchool({ firestore }, schoolId) {
  const snapshot = await getSchools(firestore).get();
  const schools = snapshot.docs.map(document => ({ id: document.id, name: document.get('name') }));
  if (schools.length === 0) {
    throw new CommandError('The project has no school. Run "npm run school:create" first.');
  }
  const matches = schoolId ? schools.filter(({ id }) => id === schoolId) : schools;
  if (matches.length === 1) return matches[0];

  const lines = schools.map(({ id, name }) => `  ${id}  ${name}`);
  throw new CommandError(['Pass --school with one of these ids:', ...lines].join('\n'));
}
