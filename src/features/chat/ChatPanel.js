import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import ChatComposer from './ChatComposer';
import MessageList from './MessageList';

export default function ChatPanel() {
  const listRef = useRef(null);

  return (
    <View testID="chat" style={styles.panel}>
      <MessageList listRef={listRef} />
      <ChatComposer onSend={() => listRef.current?.scrollToEnd({ animated: false })} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.xs, paddingTop: spacing.xxs, paddingBottom: 10 },
});
