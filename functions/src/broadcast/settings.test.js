import { getViewerLimit } from './settings.js';

afterEach(() => delete process.env.BROADCAST_VIEWER_LIMIT);

test('the viewer limit is 1,000 by default', () => {
  expect(getViewerLimit()).toBe(1_000);
});

test('BROADCAST_VIEWER_LIMIT sets the viewer limit', () => {
  process.env.BROADCAST_VIEWER_LIMIT = '250';
  expect(getViewerLimit()).toBe(250);
});
