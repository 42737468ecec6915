import { z } from 'zod';

import { idSchema, roomIdSchema } from '../calls/schemas.js';

export const addressSchema = z.object({ roomId: roomIdSchema, coursewareId: idSchema });
