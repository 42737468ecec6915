import { parseRoomCode } from '@chalkbell/functions/shared/roomCode';

import { createAppUrl, createInvitation } from './invitation.js';

const ORIGIN = 'https://class.example';
const CLASSROOM = { roomId: 'K7M29QXD', title: 'Science 7B', ownerName: 'Ms. Nadia' };

test('an invitation has the link, the title and the room code', () => {
  const invitation = createInvitation(ORIGIN, CLASSROOM);

  expect(invitation).toContain('https://class.example/join/K7M2-9QXD ');
  expect(invitation).toContain('Class: Science 7B');
  expect(invitation).toContain('Room code: K7M2-9QXD');
});

test.each([
  'Science 7B',
  'MATH-2027',
  '2026-2027 History',
  'Moved from https://class.example/join/AAAA-BBBB',
  'علوم ٧',
])('parseRoomCode reads the invitation to "%s"', title => {
  expect(parseRoomCode(createInvitation(ORIGIN, { ...CLASSROOM, title }))).toBe('K7M29QXD');
});

test('parseRoomCode reads an invitation that has lost its line breaks', () => {
  const invitation = createInvitation(ORIGIN, { ...CLASSROOM, title: 'Unit MATH-2027 (B)' });

  expect(parseRoomCode(invitation.replaceAll('\n', ''))).toBe('K7M29QXD');
});

test("parseRoomCode reads the app's link", () => {
  expect(parseRoomCode(createAppUrl('K7M29QXD'))).toBe('K7M29QXD');
});
