import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from './app.js';

export async function submitSignIn({ loginId, password }) {
  await typeText('School account ID', loginId);
  await typeText('Password', password);
  await pressButton('Sign in');
}

/** Resolves to the Leave button, which only the classroom has. */
export function findClassroom() {
  return screen.findByRole('button', { name: 'Leave' });
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}
