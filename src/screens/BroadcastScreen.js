import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';

import BroadcastStudio from '../features/broadcast/BroadcastStudio';
import { useBroadcastVisit } from '../features/broadcast/useBroadcastVisit';
import { ClassroomContext } from '../features/classroom/ClassroomContext';

export default function BroadcastScreen({ route }) {
  const { summary } = route.params;
  const { capture, session, leadName, goLive } = useBroadcastVisit(summary);
  useKeepAwake('broadcast', { suppressDeactivateWarnings: true });

  return (
    <ClassroomContext value={session}>
      <StatusBar style="light" />
      <BroadcastStudio summary={summary} capture={capture} leadName={leadName} onGoLive={goLive} />
    </ClassroomContext>
  );
}
