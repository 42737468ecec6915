import { splitStudents } from '@chalkbell/client/classroom/activities/results';

import { SkeletonRows } from '../../components';
import { colors } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import CountTiles from '../activities/CountTiles';
import { describeDuration } from '../activities/formatCount';
import ResultsSheet from '../activities/ResultsSheet';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { formatClockTime } from '../classroom/formatClockTime';
import AttendanceList from './AttendanceList';

export default function AttendanceSheet() {
  const session = useSession();
  const checkIn = useClassroom(state => state.checkIn);
  const isOpen = checkIn.phase === 'open';
  const title = isOpen ? 'Check-in is live' : 'Check-in closed';
  const startTime = formatClockTime(checkIn.openedAtMs);
  useAnnouncement(title);

  return (
    <ResultsSheet
      kind="checkIn"
      activity={checkIn}
      title={title}
      subtitle={`Started at ${startTime} · ${describeDuration(checkIn.durationSec)}`}
      isScrollable={false}
      onEndEarly={session.closeCheckIn}
    >
      <Attendance checkIn={checkIn} isOpen={isOpen} />
    </ResultsSheet>
  );
}

/** A component of its own, so that the class is sorted only while the sheet is visible. */
function Attendance({ checkIn, isOpen }) {
  const rosterPage = useClassroom(state => state.rosterPage);
  const { responded, missing } = splitStudents(checkIn, rosterPage);
  const isLoaded = Boolean(checkIn.responses && rosterPage);
  const missingTile = isOpen
    ? { label: 'Not yet', fill: colors.surfaceMuted }
    : { label: 'Absent', fill: colors.accentBroadcastTint };

  return (
    <>
      <CountTiles
        isLoaded={isLoaded}
        tiles={[
          { label: 'Present', count: responded.length, fill: colors.accentCheckIn },
          { ...missingTile, count: missing.length },
        ]}
      />
      {isLoaded ? (
        <AttendanceList
          sections={[
            { status: isOpen ? 'waiting' : 'absent', students: missing },
            { status: 'present', students: responded },
          ]}
        />
      ) : (
        <SkeletonRows />
      )}
    </>
  );
}
