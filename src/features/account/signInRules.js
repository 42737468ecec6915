import { LOGIN_ID_LENGTH, PASSWORD_LENGTH } from '@chalkbell/functions/shared/limits';

function validateLength(text, { min, max }, emptyMessage) {
  if (text.length === 0) return emptyMessage;
  if (text.length < min) return `Use at least ${min} characters.`;
  return text.length <= max || `Use at most ${max} characters.`;
}

/** react-hook-form rules. The server ignores spaces around the ID, but not around the password. */
export const SIGN_IN_RULES = {
  loginId: {
    validate: loginId => validateLength(loginId.trim(), LOGIN_ID_LENGTH, 'Type your account ID.'),
  },
  password: {
    validate: password => validateLength(password, PASSWORD_LENGTH, 'Type your password.'),
  },
};
