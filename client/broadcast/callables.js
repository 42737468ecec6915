import { defineCallable } from '../callables.js';

export const getViewerCount = defineCallable('getViewerCount');
export const watchBroadcast = defineCallable('watchBroadcast');
