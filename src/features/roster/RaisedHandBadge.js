import { Badge } from '../../components';
import { colors } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';

export default function RaisedHandBadge({ style }) {
  const handCount = useClassroom(state => state.raisedHands.length);
  if (handCount === 0) return null;

  return (
    <Badge
      testID="raised-hand-badge"
      accessible
      aria-label={`${handCount} ${handCount === 1 ? 'hand' : 'hands'} up`}
      label={String(handCount)}
      icon="hand"
      fill={colors.accentBrand}
      style={style}
    />
  );
}
