import { defineCallable } from '../../callables.js';

// `name` is the store's field for that kind.

export const QUIZ = {
  name: 'quiz',
  collectionName: 'quizzes',
  responseCollectionName: 'answers',
  activityIdField: 'quizId',
  responseTimeField: 'answeredAt',
  hasAnswerKey: true,
  getResponseId: (quizId, accountId) => `${quizId}_${accountId}`,
  requestStart: defineCallable('startQuiz'),
  requestClose: defineCallable('closeQuiz'),
};

export const CHECK_IN = {
  name: 'checkIn',
  collectionName: 'checkins',
  responseCollectionName: 'marks',
  activityIdField: 'checkInId',
  responseTimeField: 'markedAt',
  hasAnswerKey: false,
  getResponseId: (_checkInId, accountId) => accountId,
  requestStart: defineCallable('startCheckIn'),
  requestClose: defineCallable('closeCheckIn'),
};
