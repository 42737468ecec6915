import { act, screen, waitFor, within } from '@testing-library/react-native';

import { PAGE_VIEWER_HTML } from '../../../src/features/courseware/pageViewerHtml.js';
import { findButton, performGesture, queryButton, runRemotely } from '../classroom/support.js';
import { pressButton } from '../support/index.js';
import {
  expectViewerMessage,
  getViewerProps,
  pinchTo,
  playAsLead,
  sendFromViewer,
  watchAsStudent,
} from './support.js';

const ERROR_TITLE = 'Couldn’t load this file';

const findVideoIn = (testId, account) =>
  within(screen.getByTestId(testId)).findByTestId(`video-frame-${account.id}`);

describe('the lead', () => {
  test('turns the page for the class', async () => {
    const { student } = await playAsLead('document');
    await pressButton('Next page');
    await student.waitForState(state => state.playback?.page === 2);
    expect(await findButton('Next page', { disabled: true })).toBeOnTheScreen();
  });

  test('jumps to a page', async () => {
    await playAsLead('slides');
    await pressButton('Page 1 of 5. Go to page');
    await pressButton('Page 4');
    await expectViewerMessage({ type: 'show', page: 4 });
  });

  test('stops the courseware', async () => {
    await playAsLead('slides');
    await pressButton('Stop');
    await waitFor(() => expect(screen.queryByTestId('courseware')).toBeNull());
  });
});

describe('a student', () => {
  test('sees the page number and no controls', async () => {
    await watchAsStudent('slides');
    const bar = within(screen.getByTestId('courseware-bar'));
    expect(bar.getByText('Page 1 of 5')).toBeOnTheScreen();
    expect(bar.queryByRole('button')).toBeNull();
  });

  test('has the teacher small until a student is on video', async () => {
    const { lead, nadia, mateo, join } = await watchAsStudent('slides');
    await findVideoIn('small-video', nadia);
    const speaker = await join(mateo);
    await runRemotely(() => speaker.raiseHand());
    await runRemotely(() => lead.setParticipantStage(mateo.id, 'video'));
    expect(await findVideoIn('small-video', mateo)).toBeOnTheScreen();
  });

  test('has the next file large after a swap', async () => {
    const { lead, nadia, record } = await watchAsStudent('slides');
    await pressButton('Swap videos');
    await findVideoIn('large-video', nadia);
    await runRemotely(() => lead.stopCourseware());
    await waitFor(() => expect(screen.queryByTestId('courseware')).toBeNull());
    await runRemotely(() => lead.playCourseware(record));
    await screen.findByTestId('courseware');
    expect(await findVideoIn('small-video', nadia)).toBeOnTheScreen();
  });

  test('gets Retry after a failed load, and no other file', async () => {
    await watchAsStudent('slides');
    await sendFromViewer({ type: 'failed', page: 1 });
    expect(queryButton('Pick another file')).toBeNull();
    await pressButton('Retry');
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });

  test('loses the error of one page with the next turn', async () => {
    const { lead } = await watchAsStudent('slides');
    await sendFromViewer({ type: 'failed', page: 1 });
    await runRemotely(() => lead.goToPage(2));
    await screen.findByText('Page 2 of 5');
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });

  test('exits full screen with a pinch only from fit scale', async () => {
    await watchAsStudent('document');
    await performGesture('large-video-tap');
    await pinchTo(2);
    await pinchTo(0.4);
    expect(queryButton('Exit full screen')).toBeOnTheScreen();
    await pinchTo(0.4);
    expect(queryButton('Exit full screen')).toBeNull();
  });
});

describe('the WebView', () => {
  test('is sent the neighboring pages', async () => {
    await watchAsStudent('slides');
    await expectViewerMessage({ type: 'load', url: expect.stringContaining('/page-2.jpg?') });
  });

  test('is never given a file’s name', async () => {
    await watchAsStudent('slides', { name: '<b>Fractions</b>.pptx' });
    await expectViewerMessage({ type: 'load', page: 1 });
    expect(getViewerProps().source).toEqual({ html: PAGE_VIEWER_HTML });
    expect(JSON.stringify(getViewerProps().messages)).not.toContain('Fractions');
  });

  test('refuses to load anything but its inline document', async () => {
    await watchAsStudent('slides');
    const { onShouldStartLoadWithRequest } = getViewerProps();
    expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  });

  test('is replaced when the system ends its process', async () => {
    await watchAsStudent('slides');
    const { messages, onRenderProcessGone } = getViewerProps();
    await act(async () => onRenderProcessGone());
    expect(getViewerProps().messages).not.toBe(messages);
    await expectViewerMessage({ type: 'load', page: 1 });
  });
});
