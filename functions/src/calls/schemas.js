import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { ROOM_ID_PATTERN } from '../../shared/roomCode.js';
import { Refusal } from './refusals.js';

export const roomIdSchema = z.string().regex(ROOM_ID_PATTERN);

// Safe as one segment of a document path: no slash or dot, and not Firestore's reserved __name__.
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);

export const sessionSchema = z.object({ roomId: roomIdSchema, sessionId: idSchema });

export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(ErrorReason.INVALID_INPUT, z.prettifyError(result.error));
  return result.data;
}
