import { ConnectionState } from '@chalkbell/client/classroom/connection/connectionMachine';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const ClassroomContext = createContext(null);

/** Returns the session from createClassroomSession, for its actions. */
export function useSession() {
  return use(ClassroomContext);
}

/** Returns `select(state)`, and renders again when that changes, compared one level deep. */
export function useClassroom(select) {
  return useStore(useSession().store, useShallow(select));
}

export function useIsConnected() {
  return useClassroom(state => state.connectionState === ConnectionState.CONNECTED);
}
