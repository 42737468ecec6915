import { useClassrooms } from './ClassroomsContext.jsx';

/** Like useClassrooms, for one. `data` is undefined if the account owns no classroom `roomId`. */
export function useClassroom(roomId) {
  const { data: classrooms, ...status } = useClassrooms();
  return { ...status, data: classrooms?.find(classroom => classroom.roomId === roomId) };
}
