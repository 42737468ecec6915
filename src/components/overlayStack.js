import { useEffect, useId } from 'react';
import { create } from 'zustand';

// The ids of the open overlays, in the order in which they opened.
const useOpenOverlayIds = create(() => []);

/** Registers an overlay while `isOpen`. The overlay that opened last is the topmost. */
export function useOverlayStack(isOpen) {
  const id = useId();
  const openIds = useOpenOverlayIds();

  useEffect(() => {
    if (!isOpen) return undefined;
    useOpenOverlayIds.setState(ids => [...ids, id], true);
    return () => useOpenOverlayIds.setState(ids => ids.filter(openId => openId !== id), true);
  }, [id, isOpen]);

  const stackIndex = openIds.includes(id) ? openIds.indexOf(id) : openIds.length;
  return { stackIndex, isTopmost: isOpen && stackIndex >= openIds.length - 1 };
}

export function useHasOpenOverlay() {
  return useOpenOverlayIds(ids => ids.length > 0);
}
