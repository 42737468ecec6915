import { selectCanChat, selectCanRaiseHand } from '@chalkbell/client/classroom/selectors';

const MESSAGES = [
  'Good morning!',
  'I can hear you now.',
  'Which page are we on?',
  'Could you say that again, please?',
  'Is fog just a low cloud?',
  'So that’s why my window fogs up in the morning!',
  'Is it true when x < 3 and y > 2?',
  'Got it, thanks 👍',
];
const MESSAGE_PROBABILITY = 0.6;

/** Sends a message, or raises or lowers the hand, if the classroom allows it. */
export async function performRandomAction(session) {
  const state = session.store.getState();
  if (!state.self?.connected) return;

  if (Math.random() < MESSAGE_PROBABILITY) {
    const text = MESSAGES[Math.floor(Math.random() * MESSAGES.length)];
    if (selectCanChat(state)) await session.sendChatMessage(text);
  } else if (state.self.handRaised) {
    await session.lowerHand();
  } else if (selectCanRaiseHand(state) && state.self.stage === 'none') {
    await session.raiseHand();
  }
}
