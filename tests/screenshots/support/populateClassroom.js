import { storeMessages } from '../../support/storeMessages.js';

const STUDENT_NAMES = [
  'Mateo R.',
  'Priya N.',
  'Jonas W.',
  'Theo B.',
  'Yuki S.',
  'Elsie M.',
  'Kofi O.',
  'Maximilian-Alexander Featherstonehaugh',
];

/**
 * Fills a live classroom with students, raised hands and chat. Resolves to the students, each as
 * `{account, session}`: the first is meant for video, and the next two for voice.
 */
export async function populateClassroom({ school, classroom, teacher, joinInNode }) {
  const students = [];
  for (const displayName of STUDENT_NAMES) {
    const account = await school.addStudent({ displayName });
    students.push({ account, session: await joinInNode(account) });
  }
  const [, , jonas, theo, yuki, elsie, kofi, maximilian] = students;

  const conversation = [
    [kofi.account, 'I can hear you now.'],
    [elsie.account, 'Good morning, everyone! 👋'],
    [maximilian.account, 'Which page are we on?'],
    [teacher, 'Morning! Open your notebook to page 12.'],
    [theo.account, 'Is fog just a low cloud?'],
    [teacher, 'Exactly, Theo. Same droplets, lower down.'],
  ];
  for (const [sender, text] of conversation) await storeMessages(classroom, sender, [text]);
  for (const { session } of [theo, yuki, maximilian]) await session.raiseHand();
  jonas.session.setMuted(true);
  return students;
}
