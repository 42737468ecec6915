import { z } from 'zod';

import {
  CLASSROOM_MODES,
  getTitleProblem,
  INSPECTION_INTERVAL_SEC,
  MAX_TITLE_LENGTH,
} from '../../shared/classrooms.js';

/** What a teacher chooses for a classroom. */
export const detailsSchema = z.object({
  title: z
    .string()
    .trim()
    .refine(title => !getTitleProblem(title), `title needs 1 to ${MAX_TITLE_LENGTH} characters.`),
  mode: z.enum(CLASSROOM_MODES),
  inspectionIntervalSec: z.int().min(INSPECTION_INTERVAL_SEC.min).max(INSPECTION_INTERVAL_SEC.max),
});
