import { getNearbyPages, getUrlBlock } from './pages.js';

test.each([
  [1, [1, 2, 3]],
  [3, [3, 4, 2, 5]],
  [5, [5, 4]],
])('page %i of 5 keeps the pages %j', (page, expectedPages) => {
  expect(getNearbyPages({ page, pageCount: 5 })).toEqual(expectedPages);
});

test('the last URL block ends with the last page', () => {
  expect(getUrlBlock({ page: 22, pageCount: 23 })).toEqual([21, 22, 23]);
});
