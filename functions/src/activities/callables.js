import { z } from 'zod';

import {
  CHECK_IN_DURATION_SEC,
  findOptionProblem,
  findQuestionProblem,
  isOptionIndex,
  OPTION_COUNT,
  QUIZ_LIMIT_SEC,
} from '../../shared/activityRules.js';
import { idSchema, roomIdSchema } from '../calls/schemas.js';
import { closeActivityAsLead } from './closeActivity.js';
import { ActivityKind } from './references.js';
import { startActivity } from './startActivity.js';

const targetSchema = z.object({ roomId: roomIdSchema, activityId: idSchema });

const createRangeSchema = ({ min, max }) => z.int().min(min).max(max);

function checkQuiz({ question, options, correctIndex }, context) {
  function reportProblem(path, problem) {
    if (problem) context.addIssue({ code: 'custom', path, message: `Invalid value: ${problem}` });
  }
  reportProblem(['question'], findQuestionProblem(question));
  for (const index of options.keys()) {
    reportProblem(['options', index], findOptionProblem(options, index));
  }
  if (!isOptionIndex(options, correctIndex)) reportProblem(['correctIndex'], 'outOfRange');
}

function defineCloseCallable(kind) {
  return {
    schema: targetSchema,
    handle: (services, input, caller) => closeActivityAsLead(services, { ...input, kind }, caller),
  };
}

export const startQuiz = {
  schema: targetSchema
    .extend({
      question: z.string().trim(),
      options: z.array(z.string().trim()).min(OPTION_COUNT.min).max(OPTION_COUNT.max),
      correctIndex: z.number(),
      limitSec: createRangeSchema(QUIZ_LIMIT_SEC),
    })
    .superRefine(checkQuiz),

  handle(services, { roomId, activityId, correctIndex, ...fields }, caller) {
    const target = { roomId, kind: ActivityKind.QUIZ, activityId };
    const request = { target, durationSec: fields.limitSec, fields, answerKey: { correctIndex } };
    return startActivity(services, request, caller);
  },
};

export const startCheckIn = {
  schema: targetSchema.extend({ durationSec: createRangeSchema(CHECK_IN_DURATION_SEC) }),

  handle(services, { roomId, activityId, durationSec }, caller) {
    const target = { roomId, kind: ActivityKind.CHECK_IN, activityId };
    return startActivity(services, { target, durationSec, fields: { durationSec } }, caller);
  },
};

export const closeQuiz = defineCloseCallable(ActivityKind.QUIZ);
export const closeCheckIn = defineCloseCallable(ActivityKind.CHECK_IN);
