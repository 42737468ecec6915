import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, typography } from '../theme';
import AppText from './AppText';
import { controlStyles } from './controlStyles';
import FieldError from './FieldError';
import Icon from './Icon';
import IconButton from './IconButton';

/**
 * `label` names the input for screen readers even when `isLabelHidden`. `size` is `regular` or
 * `small`. Other props, `ref` included, go to the TextInput.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  isIconOff = false,
  error,
  size = 'regular',
  isPassword = false,
  isDisabled = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          size === 'small' && styles.smallBox,
          (isFocused || error) && styles.emphasizedBox,
          error && styles.invalidBox,
          isDisabled && controlStyles.disabled,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={colors.textSecondary} isOff={isIconOff} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={isDisabled}
          editable={!isDisabled}
          secureTextEntry={isPassword && !isPasswordShown}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textPrimary}
          maxFontSizeMultiplier={2}
          disableFullscreenUI
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, icon && styles.inputAfterIcon, inputStyle]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isPasswordShown ? 'eye-off' : 'eye'}
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
            style={styles.passwordToggle}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    // The padding gives way to the thicker border, so that focus does not move the text.
    padding: borderWidths.thick - borderWidths.regular,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.medium,
  },
  smallBox: { minHeight: sizes.touchTarget, borderRadius: radii.small },
  emphasizedBox: { padding: 0, borderWidth: borderWidths.thick },
  invalidBox: { borderColor: colors.textError },
  icon: { paddingLeft: spacing.sm },
  // No lineHeight: iOS draws a single-line input's text off center with one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    fontFamily: typography.field.fontFamily,
    fontSize: typography.field.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: 10 },
  passwordToggle: { marginRight: spacing.xxs },
});
