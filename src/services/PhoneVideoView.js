import { RTCView } from 'react-native-webrtc';

export default function PhoneVideoView({ source, isMirrored, isOverlay, fit = 'cover', style }) {
  // On Android a video is a SurfaceView, which ignores the view order and reads zOrder only when it
  // is attached. zOrder 1 is above other videos and still below the controls.
  const zOrder = isOverlay ? 1 : 0;
  return (
    <RTCView
      key={zOrder}
      streamURL={source.toURL()}
      mirror={Boolean(isMirrored)}
      objectFit={fit}
      zOrder={zOrder}
      style={style}
    />
  );
}
