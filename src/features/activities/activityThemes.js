import { colors } from '../../theme';

/** How each kind of activity looks, by the name of its field in the classroom store. */
export const ACTIVITY_THEMES = {
  quiz: { title: 'Quiz', icon: 'help-circle', accent: colors.accentQuiz },
  checkIn: { title: 'Check-in', icon: 'user-check', accent: colors.accentCheckIn },
};
