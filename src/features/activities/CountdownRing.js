import { View } from 'react-native';

import { AppText, ProgressRing } from '../../components';
import { colors } from '../../theme';
import { formatDuration } from '../classroom/formatDuration';
import { describeDuration } from './formatCount';
import { getDurationSec, useRemainingSec } from './useRemainingSec';

export default function CountdownRing({ activity, isLarge = false, ...ringProps }) {
  const remainingSec = useRemainingSec(activity);

  return (
    <View accessible role="timer" aria-label={`${describeDuration(remainingSec)} left`}>
      <ProgressRing
        size={isLarge ? 140 : 60}
        progress={remainingSec / getDurationSec(activity)}
        {...ringProps}
      >
        <AppText variant={isLarge ? 'display' : 'buttonSmall'} isTabular allowFontScaling={false}>
          {formatDuration(remainingSec)}
        </AppText>
        {isLarge && (
          <AppText variant="caption" color={colors.textSecondary} allowFontScaling={false}>
            left
          </AppText>
        )}
      </ProgressRing>
    </View>
  );
}
