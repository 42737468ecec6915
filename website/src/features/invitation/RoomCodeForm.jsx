import { formatRoomCode, parseRoomCode } from '@chalkbell/functions/shared/roomCode';
import { Hash } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { Button, TextField } from '../../components/index.js';

const CODE_RULES = {
  validate: code => parseRoomCode(code) !== null || 'A room code has 8 letters and numbers.',
};

export default function RoomCodeForm() {
  const navigate = useNavigate();
  const { formState, handleSubmit, register } = useForm({ defaultValues: { code: '' } });
  const openInvitation = ({ code }) => navigate(`/join/${formatRoomCode(parseRoomCode(code))}`);

  return (
    <form noValidate onSubmit={handleSubmit(openInvitation)} className="flex flex-col gap-4">
      <TextField
        {...register('code', CODE_RULES)}
        label="Room code"
        icon={Hash}
        hint="It’s in your teacher’s invitation."
        error={formState.errors.code?.message}
        autoComplete="off"
        autoCapitalize="characters"
        spellCheck={false}
      />
      <Button type="submit">Find class</Button>
    </form>
  );
}
