import { setImmediate as waitForNextTick } from 'node:timers/promises';

import { createFeedRegistry } from './feedRegistry.js';

test('a new feed is requested only after the pending cut has finished', async () => {
  const events = [];
  const registry = createFeedRegistry({
    publishFeed: async () => events.push('published'),
    unpublishFeed: () => waitForNextTick().then(() => events.push('cut')),
  });
  await Promise.all([registry.cutFeed('old-feed'), registry.createFeed('v=0', () => false)]);
  expect(events).toEqual(['cut', 'published']);
});
