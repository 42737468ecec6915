import { Button } from '../../components';
import { colors } from '../../theme';

export default function LeaveButton({ onPress }) {
  return (
    <Button
      size="small"
      label="Leave"
      icon="log-out"
      accent={colors.accentBroadcast}
      onPress={onPress}
    />
  );
}
