import { test as baseTest, expect } from '@playwright/test';

import { createTestSchool } from '../../support/index.js';
import { joinSession, leaveSessions } from '../../support/sessions.js';
import { launchDevice } from './device.js';
import { enterClassroom, scanClassroom } from './joining.js';

export { expect };

export const test = baseTest.extend({
  /** Launch arguments to add for every device. */
  chromiumArguments: [[], { option: true }],

  // Playwright reads a fixture's dependencies from the pattern of its first parameter.
  // eslint-disable-next-line no-empty-pattern
  school: ({}, provide) => provide(createTestSchool()),
  teacher: async ({ school }, provide) =>
    provide(await school.addTeacher({ displayName: 'Ms. Nadia' })),
  otherTeacher: async ({ school }, provide) =>
    provide(await school.addTeacher({ displayName: 'Mr. Anton' })),
  student: async ({ school }, provide) =>
    provide(await school.addStudent({ displayName: 'Amara K.' })),
  otherStudent: async ({ school }, provide) =>
    provide(await school.addStudent({ displayName: 'Mateo R.' })),
  classroom: async ({ school, teacher }, provide) =>
    provide(await school.addClassroom({ owner: teacher, title: 'Science 7B' })),

  /**
   * `openDevice({url, permissions, ...contextOptions})` opens the app, or `url`, on a new device.
   * The test fails if a device has an uncaught error or requests a host other than loopback.
   */
  async openDevice({ playwright, chromiumArguments }, provide) {
    const devices = [];
    await provide(async ({ url = '/', ...options } = {}) => {
      const baseURL = process.env.CHALKBELL_APP_URL;
      const device = await launchDevice(playwright.chromium, {
        baseURL,
        chromiumArguments,
        ...options,
      });
      devices.push(device);
      await device.page.goto(url);
      return device;
    });
    await Promise.all(devices.map(device => device.close()));
    expect(devices.flatMap(device => device.violations)).toEqual([]);
  },

  /** `joinInBrowser(account, {classRole, clockErrorMs, ...deviceOptions})` scans and enters. */
  joinInBrowser: ({ openDevice, classroom }, provide) =>
    provide(async (account, { classRole, clockErrorMs, ...deviceOptions } = {}) => {
      const device = await openDevice(deviceOptions);
      if (clockErrorMs) await device.page.clock.setSystemTime(Date.now() + clockErrorMs);
      await scanClassroom(device, classroom);
      await enterClassroom(device.page, account, classRole);
      return device;
    }),

  /** `joinInNode(account, options)` resolves to the client session of a person with no screen. */
  async joinInNode({ classroom }, provide) {
    await provide((account, options) => joinSession(account, classroom, options));
    // The backends end with the worker: closing one now would cancel its last unpublishFeed.
    await leaveSessions();
  },
});
