import { defineCallable } from '../callables.js';

export const queueCourseware = defineCallable('queueCourseware');
export const copyCourseware = defineCallable('copyCourseware');
export const deleteCourseware = defineCallable('deleteCourseware');
