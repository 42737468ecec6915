import { parseRoomCode } from '@chalkbell/functions/shared/roomCode';
import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../../components';

const CLASS_ROUTE_NAMES = ['Broadcast', 'Classroom'];

/**
 * For the Scan screen, which is always mounted. A `chalkbell://join/<code>` link returns to Scan and
 * calls `onJoinLink(roomId)`, with null for a malformed code. It never closes a running class.
 */
export function useJoinLinks(onJoinLink) {
  const navigation = useNavigation();

  const handleUrl = useEffectEvent(url => {
    if (!url?.toLowerCase().includes('/join/')) return;
    // Otherwise the link would open again when the error boundary remounts the app.
    Linking.clearInitialURL();

    const roomId = parseRoomCode(url);
    const { routes } = navigation.getState();
    const classroomRoute = routes.find(route => CLASS_ROUTE_NAMES.includes(route.name));
    if (!classroomRoute) {
      if (routes.length > 1) navigation.popToTop();
      onJoinLink(roomId);
    } else if (classroomRoute.params.summary.roomId !== roomId) {
      showToast({ message: 'Leave this class first to join another one.', tone: 'error' });
    }
  });

  useEffect(() => {
    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
    return () => subscription.remove();
  }, []);
}
