import { parseRoomCode, ROOM_ID_LENGTH } from '@chalkbell/functions/shared/roomCode';
import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, FieldError, OfflineBanner } from '../../components';
import { useIsOnline } from '../../context';
import { spacing } from '../../theme';
import { INVALID_CODE_NOTICE } from '../joining/joinSteps';
import { useClassroomLookup } from '../joining/useClassroomLookup';
import { applyCodeEdit } from './applyCodeEdit';
import RoomCodeInput from './RoomCodeInput';

const NO_CODE_MESSAGE = 'There’s no room code in what you pasted.';
const INCOMPLETE_MESSAGE = `Type all ${ROOM_ID_LENGTH} letters and numbers.`;

export default function RoomCodeForm() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const { openClassroom, cancelLookup, pendingRoomId } = useClassroomLookup({
    onNotice: notice => setErrorMessage(notice.message),
  });

  function updateCode(nextCode) {
    cancelLookup();
    setCode(nextCode ?? code);
    setErrorMessage(nextCode === null ? NO_CODE_MESSAGE : null);
  }

  async function pasteCode() {
    // Reading rejects when the user refuses access to the clipboard.
    updateCode(parseRoomCode(await Clipboard.getStringAsync().catch(() => '')));
  }

  function submitCode() {
    if (!isOnline || pendingRoomId) return;
    const roomId = parseRoomCode(code);
    if (!roomId) {
      setErrorMessage(
        code.length < ROOM_ID_LENGTH ? INCOMPLETE_MESSAGE : INVALID_CODE_NOTICE.message
      );
      return;
    }
    setErrorMessage(null);
    openClassroom(roomId);
  }

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <RoomCodeInput
          code={code}
          isInvalid={errorMessage !== null}
          onChangeText={text => updateCode(applyCodeEdit(code, text))}
          onSubmit={submitCode}
        />
        {errorMessage && <FieldError message={errorMessage} />}
      </View>
      {!isOnline && <OfflineBanner />}
      <View style={styles.field}>
        <Button
          label="Continue"
          isDisabled={!isOnline}
          isLoading={pendingRoomId !== null}
          onPress={submitCode}
        />
        <View style={styles.alternatives}>
          <Button variant="text" icon="clipboard" label="Paste" onPress={pasteCode} />
          <Button
            variant="text"
            icon="maximize"
            label="Scan instead"
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl, paddingTop: spacing.sm },
  field: { gap: spacing.sm },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
