import { getGalleryEntries } from '@chalkbell/client/classroom/inspection/selectors';
import { useMemo } from 'react';

import { useClassroom } from '../classroom/ClassroomContext';

const selectSources = ({ rosterPage, inspectionPhotos }) => ({ rosterPage, inspectionPhotos });

/** Returns the gallery's `entries` (null while loading), and the `photoEntries` that have a photo. */
export function useGalleryEntries() {
  const sources = useClassroom(selectSources);
  return useMemo(() => {
    const entries = getGalleryEntries(sources);
    return { entries, photoEntries: entries?.filter(entry => entry.photo) ?? [] };
  }, [sources]);
}
