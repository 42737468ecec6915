import { FlatList, StyleSheet } from 'react-native';

import { Button, EmptyState, SkeletonRows } from '../../components';
import { colors, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import CoursewareRow from './CoursewareRow';
import { useCoursewareRecords } from './useCoursewareRecords';

export default function CoursewareList({ playingId, onSelect }) {
  const { records, error, retry } = useCoursewareRecords();

  if (error) {
    return (
      <EmptyState
        icon="alert-triangle"
        fill={colors.accentBroadcastTint}
        title="Couldn’t load your files"
        message={getErrorMessage(error)}
      >
        <Button label="Retry" icon="refresh-cw" size="small" variant="secondary" onPress={retry} />
      </EmptyState>
    );
  }
  if (!records) return <SkeletonRows />;
  if (records.length === 0) {
    return (
      <EmptyState
        icon="folder"
        fill={colors.accentCoursewareTint}
        title="No files yet"
        message="Slides, documents, audio and video appear here as soon as they’re uploaded."
      />
    );
  }

  return (
    <FlatList
      data={records}
      extraData={playingId}
      renderItem={({ item }) => (
        <CoursewareRow record={item} isPlaying={item.id === playingId} onSelect={onSelect} />
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // The rows' highlight reaches past the sheet's inset, and their content lines up with its header.
  list: { marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
});
