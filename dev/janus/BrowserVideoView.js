import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

export default function BrowserVideoView({ source, isMirrored, fit = 'cover', style }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = source;
  }, [source]);

  const videoStyle = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: fit,
    transform: isMirrored ? 'scaleX(-1)' : undefined,
  };
  return (
    <View style={[styles.frame, style]}>
      <video ref={videoRef} autoPlay muted playsInline style={videoStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
