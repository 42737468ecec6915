import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenContent } from '../../components';
import { useAndroidBack } from '../../utils/useAndroidBack';
import ActivityOverlays from '../activities/ActivityOverlays';
import ReconnectOverlay from '../connection/ReconnectOverlay';
import CoursewareSheets from '../courseware/CoursewareSheets';
import InspectionOverlays from '../inspection/InspectionOverlays';
import Stage from '../stage/Stage';
import StageNotice from '../stage/StageNotice';
import LeadToolbar from '../toolbar/LeadToolbar';
import MoreSheet from '../toolbar/MoreSheet';
import StudentToolbar from '../toolbar/StudentToolbar';
import { useClassroom } from './ClassroomContext';
import ClassroomLayout from './ClassroomLayout';
import LeaveDialog from './LeaveDialog';
import SidePanel from './SidePanel';
import TopBar from './TopBar';
import { useLayoutState } from './useLayoutState';
import { useRoleChangeToast } from './useRoleChangeToast';
import { useStageEntry } from './useStageEntry';

export default function InteractiveClassroom() {
  const isLead = useClassroom(selectIsLead);
  const layoutState = useLayoutState();
  // `courseware`, `pages`, `leave`, `more` or null.
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);
  const confirmLeave = () => setOverlayName('leave');

  useAndroidBack(layoutState.isFullScreen ? () => layoutState.setFullScreen(false) : confirmLeave);
  useRoleChangeToast();
  useStageEntry(() => {
    closeOverlay();
    layoutState.setFullScreen(false);
  });

  return (
    <View style={styles.screen}>
      <ScreenContent>
        <ClassroomLayout
          layoutState={layoutState}
          topBar={<TopBar isFullScreen={layoutState.isFullScreen} onLeave={confirmLeave} />}
          stage={
            <Stage
              layoutState={layoutState}
              onLeave={confirmLeave}
              onOpenOverlay={setOverlayName}
            />
          }
          panel={<SidePanel isVisible={layoutState.isPanelVisible} />}
          toolbar={isLead ? <LeadToolbar onOpenOverlay={setOverlayName} /> : <StudentToolbar />}
        />
      </ScreenContent>
      <ActivityOverlays />
      <CoursewareSheets overlayName={overlayName} onClose={closeOverlay} />
      <MoreSheet isVisible={isLead && overlayName === 'more'} onClose={closeOverlay} />
      <LeaveDialog isVisible={overlayName === 'leave'} onCancel={closeOverlay} />
      <InspectionOverlays />
      <StageNotice />
      <ReconnectOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
