import { runForEach } from './concurrency.js';

const failForOddNumbers = async number => {
  if (number % 2 === 1) throw new Error(`Item ${number} failed.`);
};

test('runForEach runs every item although one fails', async () => {
  const action = jest.fn(failForOddNumbers);
  await expect(runForEach([1, 2, 4], action)).rejects.toThrow('Item 1 failed.');
  expect(action).toHaveBeenCalledTimes(3);
});

test("runForEach's error message names every failure", async () => {
  await expect(runForEach([1, 3], failForOddNumbers)).rejects.toThrow(
    'Item 1 failed.\nItem 3 failed.'
  );
});
