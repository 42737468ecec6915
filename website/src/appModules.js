// The modules that the website shares with the app. None of them imports React Native.
export { SIGN_IN_RULES } from '../../src/features/account/signInRules.js';
export { describeCourseware } from '../../src/features/courseware/describeCourseware.js';
export { colors, durations } from '../../src/theme/tokens.js';
export { getErrorMessage } from '../../src/utils/getErrorMessage.js';
export { getInitials } from '../../src/utils/getInitials.js';
export { selectByKey } from '../../src/utils/selectByKey.js';
