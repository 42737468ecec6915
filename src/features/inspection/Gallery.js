import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, useOverlayTransition } from '../../components';
import { colors, sizes, spacing, useLayout } from '../../theme';
import { useSession } from '../classroom/ClassroomContext';
import FullScreenOverlay from './FullScreenOverlay';
import GalleryContent from './GalleryContent';
import GalleryHeader from './GalleryHeader';
import { createPhotoImages } from './photoImages';
import PhotoViewer from './PhotoViewer';
import { useGalleryEntries } from './useGalleryEntries';

/** The lead's grid of photos. Closing it unmounts MountedGallery, which frees every image. */
export default function Gallery({ isVisible, onClose }) {
  const { isMounted } = useOverlayTransition(isVisible);
  return isMounted ? <MountedGallery isVisible={isVisible} onClose={onClose} /> : null;
}

function MountedGallery({ isVisible, onClose }) {
  const session = useSession();
  const { breakpoint, isPhone } = useLayout();
  const [images] = useState(() => createPhotoImages(session.downloadPhoto));
  const { entries, photoEntries } = useGalleryEntries();
  const [enlargedId, setEnlargedId] = useState(null);
  const enlargedIndex = photoEntries.findIndex(entry => entry.id === enlargedId);
  if (enlargedId !== null && enlargedIndex === -1) setEnlargedId(null);
  const inset = isPhone ? spacing.classroomPhoneInset : spacing.screenInset;

  return (
    <>
      <StatusBar style={enlargedId ? 'light' : 'dark'} />
      <FullScreenOverlay
        isVisible={isVisible}
        label="Photo inspection"
        color={colors.background}
        onClose={onClose}
      >
        <View style={[styles.page, { paddingHorizontal: inset }]}>
          <GalleryHeader entries={entries} photoCount={photoEntries.length} onClose={onClose} />
          <GalleryContent
            entries={entries}
            hasPhotos={photoEntries.length > 0}
            images={images}
            onEnlarge={setEnlargedId}
          />
          {breakpoint !== 'compactHeight' && <PrivacyNote />}
        </View>
      </FullScreenOverlay>
      <FullScreenOverlay
        isVisible={enlargedId !== null}
        label="Enlarged photo"
        color={colors.stage}
        onClose={() => setEnlargedId(null)}
      >
        {enlargedIndex !== -1 && (
          <PhotoViewer
            entries={photoEntries}
            index={enlargedIndex}
            images={images}
            onSelect={setEnlargedId}
          />
        )}
      </FullScreenOverlay>
    </>
  );
}

function PrivacyNote() {
  return (
    <View style={styles.note}>
      <Icon name="shield" size={sizes.iconBadge} color={colors.textSecondary} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.noteText}>
        Students can see that photo inspection is on. Photos are deleted when the class ends.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xxs },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flex: 1 },
});
