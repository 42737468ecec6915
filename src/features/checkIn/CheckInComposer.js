import { countStudents } from '@chalkbell/client/classroom/activities/results';
import { CHECK_IN_DURATION_SEC } from '@chalkbell/functions/shared/activityRules';
import { useState } from 'react';

import { AppText, SegmentedTabs } from '../../components';
import { colors } from '../../theme';
import ComposerSheet from '../activities/ComposerSheet';
import DurationStepper from '../activities/DurationStepper';
import { formatCount } from '../activities/formatCount';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { useAction } from '../classroom/useAction';

const DEFAULT_DURATION_SEC = 60;
const DURATION_PRESETS = [
  { key: 30, label: '30 sec' },
  { key: 60, label: '1 min' },
  { key: 120, label: '2 min' },
  { key: 300, label: '5 min' },
];

export default function CheckInComposer() {
  const session = useSession();
  const studentCount = useClassroom(state => countStudents(state.rosterPage));
  const [durationSec, setDurationSec] = useState(DEFAULT_DURATION_SEC);
  const [startCheckIn, isStarting] = useAction(session.startCheckIn);

  return (
    <ComposerSheet
      kind="checkIn"
      subtitle={`${formatCount(studentCount, 'student')} in class`}
      isStarting={isStarting}
      onStart={() => startCheckIn({ durationSec })}
    >
      <AppText color={colors.textSecondary}>
        Everyone gets a “Check in” button. Anyone who doesn’t tap it in time is marked absent.
      </AppText>
      <SegmentedTabs tabs={DURATION_PRESETS} selectedKey={durationSec} onSelect={setDurationSec} />
      <DurationStepper
        label="Duration"
        range={CHECK_IN_DURATION_SEC}
        valueSec={durationSec}
        onChange={setDurationSec}
      />
    </ComposerSheet>
  );
}
