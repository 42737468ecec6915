import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLayout } from '../../theme';

/** Whether the large video is full screen, whether the side panel shows, and whether it swipes. */
export function useLayoutState() {
  const { breakpoint } = useLayout();
  const [isFullScreen, setIsFullScreen] = useState(false);
  // A phone in landscape has a choice of its own, since the panel covers half of its video.
  const [isPanelOpenByLayout, setIsPanelOpenByLayout] = useState({ rail: false, standard: true });
  const [isSwipeEnabled, setSwipeEnabled] = useState(true);
  const layoutName = breakpoint === 'compactHeight' ? 'rail' : 'standard';

  function setPanelOpen(isOpen) {
    Keyboard.dismiss();
    setIsPanelOpenByLayout(current => ({ ...current, [layoutName]: isOpen }));
  }

  function setFullScreen(isEnabled) {
    Keyboard.dismiss();
    setIsFullScreen(isEnabled);
  }

  return {
    isFullScreen,
    isPanelVisible: isPanelOpenByLayout[layoutName] && !isFullScreen,
    isSwipeEnabled,
    setFullScreen,
    setPanelOpen,
    setSwipeEnabled,
  };
}
