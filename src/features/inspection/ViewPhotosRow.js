import { selectCanViewPhotos } from '@chalkbell/client/classroom/inspection/selectors';
import { Pressable, StyleSheet } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { borderWidths, colors, radii, sizes, spacing } from '../../theme';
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

  return (
    <Pressable
      role="button"
      aria-label="View photos"
      onPress={openGallery}
      style={({ pressed }) => [styles.row, pressed && controlStyles.flatPressed]}
    >
      <Icon name="grid" />
      <AppText variant="buttonSmall" style={styles.title}>
        View photos
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isTabular>
        {`${photoCount} ${photoCount === 1 ? 'photo' : 'photos'}`}
      </AppText>
      <Icon name="chevron-right" size={sizes.iconSmall} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    borderRadius: radii.medium,
  },
  title: { flex: 1 },
});
