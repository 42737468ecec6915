import { selectIsLive, selectLead } from '@chalkbell/client/classroom/selectors';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components';
import { colors, useLayout } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';

function selectContent(state) {
  if (!selectIsLive(state)) {
    return {
      icon: 'bell',
      title: 'Waiting for the teacher',
      message: 'You’re in the right class. It starts when your teacher joins.',
    };
  }
  const lead = selectLead(state);
  return {
    icon: lead ? 'wifi-off' : 'coffee',
    title: lead ? `${lead.displayName} lost connection` : 'The teacher stepped out',
    message: 'Stay here. The class goes on when they’re back.',
  };
}

/** Fills the large video while no lead teacher is connected. */
export default function AbsentLeadState() {
  const content = useClassroom(selectContent);
  const { isPhone } = useLayout();

  return (
    <EmptyState
      isOnStage
      fill={colors.accentBrand}
      size={isPhone ? 'regular' : 'large'}
      style={styles.state}
      {...content}
    />
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, overflow: 'hidden' },
});
