import { Button } from '../../components';
import { colors } from '../../theme';
import StatusNote from '../activities/StatusNote';
import { useRemainingSec } from '../activities/useRemainingSec';
import { formatDuration } from '../classroom/formatDuration';
import { useOwnCheckIn } from './useOwnCheckIn';

/** The check-in prompt inside the quiz sheet, so that neither activity hides the other. */
export default function CheckInBanner() {
  const { checkIn, status, markPresent } = useOwnCheckIn();
  if (checkIn?.phase !== 'open' || (status !== 'waiting' && status !== 'sending')) return null;
  return <Prompt checkIn={checkIn} isSending={status === 'sending'} onPress={markPresent} />;
}

function Prompt({ checkIn, isSending, onPress }) {
  const remainingSec = useRemainingSec(checkIn);

  return (
    <StatusNote
      icon="user-check"
      title="Are you here?"
      message={`${formatDuration(remainingSec)} left`}
      fill={colors.accentCheckInTint}
    >
      <Button
        size="small"
        label="Check in"
        accent={colors.accentCheckIn}
        isLoading={isSending}
        onPress={onPress}
      />
    </StatusNote>
  );
}
