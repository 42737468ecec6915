import { selectCanChat, selectIsLive, selectLead } from '@chalkbell/client/classroom/selectors';
import { MAX_MESSAGE_LENGTH } from '@chalkbell/functions/shared/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, TextField } from '../../components';
import { colors, spacing } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';

function selectNote(state) {
  if (!selectIsLive(state)) return 'Chat opens when the class starts';
  if (state.classroom.chatAllowed) return null;
  if (selectCanChat(state)) return 'Chat is off for students';
  return `${selectLead(state)?.displayName ?? 'Your teacher'} turned chat off`;
}

/** Text typed before the teacher turns chat off comes back when it is on again. */
export default function ChatComposer({ onSend }) {
  const session = useSession();
  const canChat = useClassroom(selectCanChat);
  const note = useClassroom(selectNote);
  const [text, setText] = useState('');
  // maxLength would cut a long pasted text short without saying so.
  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;
  const canSend = text.trim() !== '' && excessLength <= 0;

  function sendMessage() {
    if (!canSend) return;
    session.sendChatMessage(text).catch(showErrorToast);
    setText('');
    onSend();
  }

  return (
    <View style={styles.composer}>
      {note && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.note}>
          {note}
        </AppText>
      )}
      <View style={styles.row}>
        <TextField
          label="Message"
          isLabelHidden
          size="small"
          isDisabled={!canChat}
          icon={canChat ? undefined : 'message-circle'}
          isIconOff
          placeholder={canChat ? 'Message the class' : 'Chat is off'}
          value={canChat ? text : ''}
          error={
            canChat && excessLength > 0
              ? `Too long by ${excessLength}. The limit is ${MAX_MESSAGE_LENGTH} characters.`
              : undefined
          }
          onChangeText={setText}
          onSubmitEditing={sendMessage}
          submitBehavior="submit"
          enterKeyHint="send"
          autoComplete="off"
          style={styles.field}
        />
        {canChat && (
          <IconButton
            icon="send"
            label="Send"
            accent={colors.accentCourseware}
            isDisabled={!canSend}
            onPress={sendMessage}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  note: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs, paddingRight: 2 },
  field: { flex: 1 },
});
