import { useEffect, useState } from 'react';

/** Plays `sources` in the video element. It starts muted, since only that may start by itself. */
export function usePlayback(videoRef, { audio, video }) {
  const [isMuted, setIsMuted] = useState(true);

  useEffect(() => {
    // One element for both tracks keeps them in sync.
    const tracks = [audio, video].flatMap(source => source?.getTracks() ?? []);
    videoRef.current.srcObject = tracks.length > 0 ? new MediaStream(tracks) : null;
  }, [videoRef, audio, video]);

  useEffect(() => {
    if (!audio && !video) return;
    // Safari refuses sound for a new stream without a new tap. Any other rejection is a newer source.
    videoRef.current.play().catch(error => error.name === 'NotAllowedError' && setIsMuted(true));
  }, [videoRef, audio, video, isMuted]);

  return { isMuted, toggleSound: () => setIsMuted(!isMuted) };
}
