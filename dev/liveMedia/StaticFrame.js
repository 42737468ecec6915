import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { getAppearance } from './appearance.js';
import FramePerson from './FramePerson.js';
import FrameRoom from './FrameRoom.js';

/** An illustrated person in a room. The person is centered, so that `cover` never crops the face. */
export default function StaticFrame({ participantId, fit }) {
  const appearance = getAppearance(participantId);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 640 440"
      preserveAspectRatio={fit === 'contain' ? 'xMidYMid meet' : 'xMidYMid slice'}
      style={StyleSheet.absoluteFill}
    >
      <FrameRoom wall={appearance.wall} hasChalkboard={appearance.isTeacher} />
      <FramePerson {...appearance} />
    </Svg>
  );
}
