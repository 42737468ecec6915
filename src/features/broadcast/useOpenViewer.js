import { createViewerPath } from '@chalkbell/client/broadcast/viewer/viewerPath';
import * as Linking from 'expo-linking';

import { showToast } from '../../components';
import { useServices } from '../../context';

/** Returns a function that opens the broadcast in the browser, where the user signs in again. */
export function useOpenViewer(roomId) {
  const url = useServices().websiteOrigin + createViewerPath(roomId);

  return () =>
    Linking.openURL(url).catch(() =>
      showToast({ message: `Open ${url} in a browser.`, tone: 'error' })
    );
}
