import { useKeepAwake } from 'expo-keep-awake';
import { useStore } from 'zustand';

import ActivityViews from '../features/activities/ActivityViews';
import { ClassroomContext } from '../features/classroom/ClassroomContext';
import InteractiveClassroom from '../features/classroom/InteractiveClassroom';
import JoiningStep from '../features/classroom/JoiningStep';
import { useClassroomVisit } from '../features/classroom/useClassroomVisit';
import PhotoInspection from '../features/inspection/PhotoInspection';

export default function ClassroomScreen({ route }) {
  const { session, joinError, retryJoin, switchAccount } = useClassroomVisit(route.params);
  const hasLoaded = useStore(session.store, state => Boolean(state.classroom && state.self));
  const closedLinkCount = useStore(session.store, state => state.closedLinkCount);
  // Closing the media link clears the phone's keep-awake flag. A new tag sets it again.
  useKeepAwake(`classroom-${closedLinkCount}`, { suppressDeactivateWarnings: true });

  return (
    <ClassroomContext value={session}>
      {hasLoaded ? (
        <ActivityViews>
          <PhotoInspection>
            <InteractiveClassroom />
          </PhotoInspection>
        </ActivityViews>
      ) : (
        <JoiningStep
          title={route.params.summary.title}
          error={joinError}
          onRetry={retryJoin}
          onSwitchAccount={switchAccount}
        />
      )}
    </ClassroomContext>
  );
}
