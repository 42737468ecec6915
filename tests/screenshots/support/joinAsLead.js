import { leaveClassroom } from '../../e2e/support/joining.js';
import { getRemoteVideo } from '../../e2e/support/locators.js';
import { readVideoPixels } from './readVideoPixels.js';

/** Joins as the lead, whose camera then shows the picture that students get of them. */
export async function joinAsLead({ joinInBrowser, teacher, student }, deviceOptions) {
  const lead = await joinInBrowser(teacher, deviceOptions);
  const { page } = await joinInBrowser(student);
  await lead.camera.showPicture(await readVideoPixels(getRemoteVideo(page, teacher)));
  await leaveClassroom(page);
  return lead;
}
