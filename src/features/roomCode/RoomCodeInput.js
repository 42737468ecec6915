import { ROOM_ID_LENGTH } from '@chalkbell/functions/shared/roomCode';
import { Fragment, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components';
import { borderWidths, colors, sizes, spacing, typography } from '../../theme';

// Latin letters and digits, without suggestions.
const KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

/** One text input, drawn as a cell for each character. */
export default function RoomCodeInput({ code, isInvalid, onChangeText, onSubmit }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, ROOM_ID_LENGTH - 1) : -1;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: ROOM_ID_LENGTH }, (_, index) => (
          <Fragment key={index}>
            {index === ROOM_ID_LENGTH / 2 && <View style={styles.dash} />}
            <View
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                isInvalid && styles.invalidCell,
              ]}
            >
              <AppText variant="title" allowFontScaling={false}>
                {code[index]}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted invitation before the code in it. */}
      <TextInput
        aria-label="Room code"
        aria-invalid={isInvalid}
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="go"
        submitBehavior="submit"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  cell: {
    flex: 1,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: 12,
  },
  activeCell: { backgroundColor: colors.accentBrandTint, borderWidth: borderWidths.thick },
  invalidCell: { borderColor: colors.textError },
  dash: { width: 12, height: 3, marginHorizontal: spacing.xxs, backgroundColor: colors.border },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: typography.field.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
