import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createAccount } from '../accounts/createAccount.js';
import { nameSchema } from '../accounts/schemas.js';
import { idSchema, parseInput } from '../calls/schemas.js';

const schoolSchema = z.object({ id: idSchema.default(() => randomUUID()), name: nameSchema });

export const getSchools = firestore => firestore.collection('schools');

/** `fields` are createAccount's, without the school and the role. */
export function createSchoolAdmin(services, schoolId, fields, writeBatch) {
  const adminFields = { ...fields, schoolId, role: 'teacher', isSchoolAdmin: true };
  return createAccount(services, adminFields, writeBatch);
}

/** Creates a school together with its first admin, or neither. Resolves to `{school, admin}`. */
export async function createSchool(services, schoolFields, adminFields) {
  const { firestore } = services;
  const { id, name } = parseInput(schoolSchema, schoolFields);
  const writeBatch = firestore
    .batch()
    .create(getSchools(firestore).doc(id), { name, createdAt: FieldValue.serverTimestamp() });
  const admin = await createSchoolAdmin(services, id, adminFields, writeBatch);
  return { school: { id, name }, admin };
}
