import { selectCanViewPhotos } from '@chalkbell/client/classroom/inspection/selectors';
import { StyleSheet } from 'react-native';

import { Button } from '../../components';
import { colors } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import { useInspectionView } from './InspectionContext';

export default function ViewPhotosButton() {
  const [, setViewName] = useInspectionView();
  if (!useClassroom(selectCanViewPhotos)) return null;

  return (
    <Button
      variant="secondary"
      size="small"
      icon="grid"
      label="View photos"
      onPress={() => setViewName('gallery')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.accentInspectionTint },
});
