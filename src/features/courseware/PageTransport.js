import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { useSession } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';
import StageButton from './StageButton';

/** The lead's previous and next buttons. The page number between them opens the list of pages. */
export default function PageTransport({ playback, onChoosePage }) {
  const session = useSession();
  const { page, pageCount } = playback;
  const goToPage = nextPage => session.goToPage(nextPage).catch(showErrorToast);

  return (
    <View style={styles.transport}>
      <StageButton
        icon="chevron-left"
        label="Previous page"
        isLabelHidden
        isDisabled={page === 1}
        onPress={() => goToPage(page - 1)}
      />
      <StageButton
        label={`${page} / ${pageCount}`}
        aria-label={`Page ${page} of ${pageCount}. Go to page`}
        onPress={onChoosePage}
      />
      <StageButton
        icon="chevron-right"
        label="Next page"
        isLabelHidden
        isDisabled={page === pageCount}
        onPress={() => goToPage(page + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    backgroundColor: colors.stageRaised,
    borderRadius: radii.small,
  },
});
