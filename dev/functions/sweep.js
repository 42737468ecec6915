// The emulator does not run scheduled functions, so the launcher calls this once a minute.
export { runSweep } from '@chalkbell/functions/src/tasks/sweep';
