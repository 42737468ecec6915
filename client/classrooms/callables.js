import { defineCallable } from '../callables.js';

export const createClassroom = defineCallable('createClassroom');
export const duplicateClassroom = defineCallable('duplicateClassroom');
export const updateClassroom = defineCallable('updateClassroom');
export const deleteClassroom = defineCallable('deleteClassroom');
