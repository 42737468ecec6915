import { ROOM_ID_LENGTH } from '@chalkbell/functions/shared/roomCode';

import JoinHeading from '../features/joining/JoinHeading';
import JoinLayout from '../features/joining/JoinLayout';
import RoomCodeForm from '../features/roomCode/RoomCodeForm';

export default function RoomCodeScreen() {
  return (
    <JoinLayout
      intro={
        <JoinHeading
          title="Type the room code"
          message={`It has ${ROOM_ID_LENGTH} letters and numbers. You’ll find it next to your teacher’s QR code.`}
        />
      }
    >
      <RoomCodeForm />
    </JoinLayout>
  );
}
