import { getAccountKey } from '@chalkbell/client/account/accountStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { formatJoinDate } from './formatJoinDate';
import { readRecentClasses, saveRecentClass } from './recentClasses';

async function saveAndReadRoomIds(roomIds) {
  for (const roomId of roomIds) await saveRecentClass('amara', { roomId, title: roomId });
  return (await readRecentClasses('amara')).map(recentClass => recentClass.roomId);
}

test('a class that is joined again moves to the top', async () => {
  expect(await saveAndReadRoomIds(['A', 'B', 'A'])).toEqual(['A', 'B']);
});

test('only the newest five classes are kept', async () => {
  expect(await saveAndReadRoomIds([...'ABCDEF'])).toEqual([...'FEDCB']);
});

test('a corrupt list is replaced', async () => {
  await AsyncStorage.setItem(getAccountKey('amara', 'recentClasses'), '[{"roomId');
  expect(await saveAndReadRoomIds(['A'])).toEqual(['A']);
});

test.each([
  ['2027-01-11T00:01', 'Today'],
  ['2027-01-10T23:59', 'Yesterday'],
  ['2027-01-05T09:00', 'Tuesday'],
  ['2027-01-04T09:00', 'Jan 4'],
])('on the morning of January 11, %s reads "%s"', (joinedAt, expectedText) => {
  expect(formatJoinDate(Date.parse(joinedAt), Date.parse('2027-01-11T08:00'))).toBe(expectedText);
});
