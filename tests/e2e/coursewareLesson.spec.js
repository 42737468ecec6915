import { createDeck, createPdf, createVideo } from '../support/coursewareFixtures.js';
import { firestore } from '../support/index.js';
import { chooseRole, scanClassroom, submitCredentials } from './support/joining.js';
import { getButton, getDialog } from './support/locators.js';
import { expectPageShown, expectPlayersInSync, pickFile } from './support/playback.js';
import { expect, test as websiteTest } from './support/website.js';
import { createFixtureDirectory, uploadCourseware } from './support/websiteCourseware.js';

const TEN_MINUTES_MS = 10 * 60_000;

const test = websiteTest.extend({
  /** `uploadFile(createFile, options)` uploads a fixture on the website and resolves to its record. */
  uploadFile: ({ openWebsite, teacher, classroom }, provide) =>
    provide(async (createFile, options) => {
      const path = `/classrooms/${classroom.roomId}`;
      const { page } = await openWebsite({ account: teacher, path });
      await uploadCourseware(page, [await createFile(await createFixtureDirectory(), options)]);
      await page.close();
      const { docs } = await firestore.collection(`${path}/courseware`).get();
      return { ...docs[0].data(), id: docs[0].id };
    }),

  /** Takes the lead on a new device, and resolves to its page. */
  replaceLead: ({ openDevice, classroom, otherTeacher }, provide) =>
    provide(async () => {
      const device = await openDevice();
      await scanClassroom(device, classroom);
      await submitCredentials(device.page, otherTeacher);
      await chooseRole(device.page, 'lead');
      await getButton(getDialog(device.page, 'Replace Ms. Nadia?'), 'Replace').tap();
      return device.page;
    }),
});

// A conversion and up to four browsers.
test.describe.configure({ timeout: 240_000 });

for (const [title, createFile] of [
  ['deck', createDeck],
  ['PDF', createPdf],
]) {
  test(`an uploaded ${title} shows the same page to a late joiner and under a new lead`, async ({
    uploadFile,
    replaceLead,
    joinInBrowser,
    joinInNode,
    teacher,
    student,
    otherStudent,
  }) => {
    const record = await uploadFile(createFile);
    const lead = await joinInNode(teacher);
    const early = await joinInBrowser(student);
    await lead.playCourseware(record);
    await expectPageShown([early.page], record, 1);
    await lead.goToPage(2);

    const late = await joinInBrowser(otherStudent, { clockErrorMs: TEN_MINUTES_MS });
    await expectPageShown([early.page, late.page], record, 2);

    const newLeadPage = await replaceLead();
    await expectPageShown([newLeadPage], record, 2);
    await getButton(newLeadPage, 'Next page').tap();
    await expectPageShown([early.page, late.page], record, 3);
  });
}

test('an uploaded video is within 0.5 s for a late joiner and under a new lead', async ({
  uploadFile,
  replaceLead,
  joinInBrowser,
  classroom,
  teacher,
  student,
  otherStudent,
}) => {
  const record = await uploadFile(createVideo, { durationSec: 150 });
  const [lead, early] = await Promise.all([
    joinInBrowser(teacher),
    joinInBrowser(student, { clockErrorMs: -TEN_MINUTES_MS }),
  ]);
  await pickFile(lead.page, record.name);

  const late = await joinInBrowser(otherStudent, { clockErrorMs: TEN_MINUTES_MS });
  await expectPlayersInSync([early.page, late.page], classroom, { isPlaying: true });

  await getButton(lead.page, 'Pause').tap();
  const newLeadPage = await replaceLead();
  await expectPlayersInSync([early.page, late.page, newLeadPage], classroom, { isPlaying: false });
  await expect(getButton(lead.page, 'Play')).toBeHidden();

  await getButton(newLeadPage, 'Play').tap();
  await expectPlayersInSync([early.page, late.page], classroom, { isPlaying: true });
});
