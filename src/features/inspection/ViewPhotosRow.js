import { selectCanViewPhotos } from '@chalkbell/client/classroom/inspection/selectors';

import { MenuRow } from '../../components';
import { useClassroom } from '../classroom/ClassroomContext';
import { useInspectionView } from './InspectionContext';
import { useGalleryEntries } from './useGalleryEntries';

/** The way to the gallery in the More sheet, which `onLeave` closes. */
export default function ViewPhotosRow({ onLeave }) {
  const [, setViewName] = useInspectionView();
  const photoCount = useGalleryEntries().photoEntries.length;
  if (!useClassroom(selectCanViewPhotos)) return null;

  function openGallery() {
    onLeave();
    setViewName('gallery');
  }

  const value = `${photoCount} ${photoCount === 1 ? 'photo' : 'photos'}`;
  return <MenuRow icon="grid" label="View photos" value={value} onPress={openGallery} />;
}
