import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SegmentedTabs } from '../../components';
import { borderWidths, spacing, useLayout } from '../../theme';
import ChatPanel from '../chat/ChatPanel';
import RaisedHandBadge from '../roster/RaisedHandBadge';
import RosterList from '../roster/RosterList';
import { useClassroom, useSession } from './ClassroomContext';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const TABS = [
  { key: 'chat', label: 'Chat', icon: 'message-circle' },
  { key: 'roster', label: 'Roster', icon: 'users', accessory: <RaisedHandBadge /> },
];

export default function SidePanel({ isVisible }) {
  const session = useSession();
  const isLead = useClassroom(selectIsLead);
  const { isPhone } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tabKey, setTabKey] = useState(isLead ? 'roster' : 'chat');
  const isRosterSelected = tabKey === 'roster';

  useEffect(
    () => session.setRosterVisible(isVisible && isRosterSelected),
    [session, isVisible, isRosterSelected]
  );

  return (
    <Card testID="side-panel" style={[styles.panel, isPhone && styles.phonePanel]}>
      {!(isPhone && isKeyboardVisible) && (
        <SegmentedTabs tabs={TABS} selectedKey={tabKey} onSelect={setTabKey} />
      )}
      <View style={styles.pages}>
        {/* The chat stays mounted, which keeps its scroll offset and the typed text. */}
        <View
          aria-hidden={isRosterSelected}
          style={[StyleSheet.absoluteFill, isRosterSelected && styles.hiddenPage]}
        >
          <ChatPanel />
        </View>
        {isRosterSelected && <RosterList />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: 10, paddingBottom: 0 },
  phonePanel: {
    padding: spacing.xs,
    borderWidth: borderWidths.regular,
    boxShadow: 'none',
  },
  pages: { flex: 1 },
  hiddenPage: { opacity: 0, pointerEvents: 'none' },
});
