import { createClassroomStore } from '@chalkbell/client/classroom/classroomStore';
import { act, render, screen } from '@testing-library/react-native';

import { ClassroomContext } from '../classroom/ClassroomContext';
import MediaViewer from './MediaViewer';

const PLAYBACK = { coursewareId: 'video', kind: 'video', fileKey: 'courseware/video/' };

const getPlayer = () => screen.getByTestId('media-view').props.player;

/** Renders a viewer whose player has its first URL. A real renewal is an hour away. */
function renderViewer() {
  const onLoadChange = jest.fn();
  const session = { store: createClassroomStore({}), watchFileUrl: jest.fn() };
  render(
    <ClassroomContext value={session}>
      <MediaViewer playback={PLAYBACK} onLoadChange={onLoadChange} />
    </ClassroomContext>
  );
  const { onUrl } = session.watchFileUrl.mock.calls[0][1];
  act(() => onUrl('first-url'));
  return { onLoadChange, renewUrl: () => act(() => onUrl('renewed-url')) };
}

test('a renewed URL does not restart the player', () => {
  const { renewUrl } = renderViewer();
  const player = getPlayer();
  renewUrl();
  expect(getPlayer()).toBe(player);
});

test('a player whose URL has expired takes the renewed one without an error', () => {
  const { onLoadChange, renewUrl } = renderViewer();
  renewUrl();
  act(() => getPlayer().setStatus('error'));
  expect(getPlayer().source).toBe('renewed-url');
  expect(onLoadChange).not.toHaveBeenCalledWith({ status: 'failed' });
});
