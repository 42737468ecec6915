import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, OfflineBanner } from '../components';
import { useIsOnline } from '../context';
import SignOutDialog from '../features/account/SignOutDialog';
import { useAccountRefresh } from '../features/account/useAccountRefresh';
import { createErrorNotice, INVALID_CODE_NOTICE } from '../features/joining/joinSteps';
import { useClassroomLookup } from '../features/joining/useClassroomLookup';
import { useJoinLinks } from '../features/joining/useJoinLinks';
import RecentClassList from '../features/scan/RecentClassList';
import ScanHeader from '../features/scan/ScanHeader';
import ScanLayout from '../features/scan/ScanLayout';
import { useRecentClasses } from '../features/scan/useRecentClasses';
import Viewfinder from '../features/scan/Viewfinder';
import { playErrorHaptic } from '../utils/haptics';

const CLOSED_CLASSROOM_REASONS = [ErrorReason.CLASSROOM_ENDED, ErrorReason.CLASSROOM_NOT_FOUND];

/** The route's `notice`, `{message, tone}`, shows in the viewfinder until the next action. */
export default function ScanScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const { recentClasses, removeClass } = useRecentClasses();
  const setNotice = notice => navigation.setParams({ notice });

  const { openClassroom, cancelLookup, pendingRoomId } = useClassroomLookup({
    onNotice(notice, roomId) {
      setNotice(notice);
      if (CLOSED_CLASSROOM_REASONS.includes(notice.reason)) removeClass(roomId);
    },
  });

  function joinClassroom(roomId) {
    setNotice(undefined);
    if (roomId) openClassroom(roomId);
    else playErrorHaptic();
  }

  function openRoomCode() {
    setNotice(undefined);
    navigation.navigate('RoomCode');
  }

  function askToSignOut() {
    cancelLookup();
    setNotice(undefined);
    setIsSignOutVisible(true);
  }

  useAccountRefresh(error => setNotice(createErrorNotice(error)));
  useJoinLinks(roomId => {
    setIsSignOutVisible(false);
    if (roomId) joinClassroom(roomId);
    else setNotice(INVALID_CODE_NOTICE);
  });

  return (
    <View style={styles.fill}>
      <ScanLayout
        header={<ScanHeader onSwitchAccount={askToSignOut} />}
        viewfinder={
          <Viewfinder
            notice={route.params?.notice}
            isLoading={pendingRoomId !== null}
            isPaused={isSignOutVisible}
            onScan={joinClassroom}
            style={styles.viewfinder}
          />
        }
      >
        {!isOnline && <OfflineBanner />}
        <Button icon="hash" label="Type a room code" onPress={openRoomCode} />
        <RecentClassList
          recentClasses={recentClasses}
          pendingRoomId={pendingRoomId}
          onSelect={joinClassroom}
        />
      </ScanLayout>
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewfinder: { flexGrow: 1 },
});
