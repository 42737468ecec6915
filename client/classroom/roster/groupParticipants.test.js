import { groupParticipants } from './groupParticipants.js';

function createParticipant(displayName, fields) {
  return { id: displayName, displayName, classRole: 'student', stage: 'none', ...fields };
}

function getGroupedNames(lists) {
  const groups = groupParticipants({ speakers: [], raisedHands: [], rosterPage: [], ...lists });
  return Object.fromEntries(
    Object.entries(groups).map(([name, group]) => [name, group.map(({ id }) => id)])
  );
}

test('sorts students by name, ignoring case and accents', () => {
  const rosterPage = ['Zoe', 'bruno', 'Émile'].map(name => createParticipant(name));
  expect(getGroupedNames({ rosterPage }).students).toEqual(['bruno', 'Émile', 'Zoe']);
});

test('lists a raised hand only under handsUp', () => {
  const [amara, bruno] = [createParticipant('Amara'), createParticipant('Bruno')];
  expect(getGroupedNames({ rosterPage: [amara, bruno], raisedHands: [bruno] })).toMatchObject({
    handsUp: ['Bruno'],
    students: ['Amara'],
  });
});

test('lists a speaker once while the raised hands still include them', () => {
  const amara = createParticipant('Amara');
  const speakers = [{ ...amara, stage: 'voice' }];
  expect(getGroupedNames({ speakers, raisedHands: [amara], rosterPage: [amara] })).toMatchObject({
    onStage: ['Amara'],
    handsUp: [],
    students: [],
  });
});

test('orders the stage with video first, then voice from the oldest', () => {
  const speakers = [
    createParticipant('Newer voice', { stage: 'voice', stageStartedAtMs: 2 }),
    createParticipant('Video', { stage: 'video', stageStartedAtMs: 3 }),
    createParticipant('Older voice', { stage: 'voice', stageStartedAtMs: 1 }),
  ];
  expect(getGroupedNames({ speakers }).onStage).toEqual(['Video', 'Older voice', 'Newer voice']);
});

test('keeps the lead and observers out of the students', () => {
  const rosterPage = [
    createParticipant('Anton', { classRole: 'observer' }),
    createParticipant('Nadia', { classRole: 'lead' }),
  ];
  expect(getGroupedNames({ rosterPage })).toMatchObject({
    students: [],
    teachers: ['Anton', 'Nadia'],
  });
});
