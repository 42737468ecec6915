import { createContext, use } from 'react';

export const InspectionContext = createContext(null);

/** Returns `[viewName, setViewName]`, where `viewName` is `gallery`, `explanation` or null. */
export function useInspectionView() {
  return use(InspectionContext);
}
