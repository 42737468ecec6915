import { z } from 'zod';

import {
  ACCOUNT_ROLES,
  MAX_ACCOUNTS_PER_CALL,
  MAX_GROUP_COUNT,
  MAX_NAME_LENGTH,
} from '../../shared/accounts.js';
import { LOGIN_ID_LENGTH, PASSWORD_LENGTH } from '../../shared/limits.js';
import { idSchema } from '../calls/schemas.js';

export const loginIdSchema = z.string().trim().min(LOGIN_ID_LENGTH.min).max(LOGIN_ID_LENGTH.max);
export const passwordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);
export const deviceIdSchema = z.string().min(16).max(64);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const accountIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_ACCOUNTS_PER_CALL)
  .transform(ids => [...new Set(ids)]);

/** The fields that an admin chooses, together with the fields of `shape`. */
export function createProfileSchema(shape) {
  return z
    .object({
      loginId: loginIdSchema,
      displayName: nameSchema,
      role: z.enum(ACCOUNT_ROLES),
      groups: z.array(nameSchema).max(MAX_GROUP_COUNT).default([]),
      isSchoolAdmin: z.boolean().default(false),
      ...shape,
    })
    .refine(({ role, isSchoolAdmin }) => role === 'teacher' || !isSchoolAdmin, {
      message: 'isSchoolAdmin needs the role "teacher".',
    });
}
