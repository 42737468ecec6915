/** Unlike a phone, a browser plays a remote track only through a media element. */
export const browserAudioOutput = {
  play(stream) {
    const element = new Audio();
    element.autoplay = true;
    element.srcObject = stream;
    return () => {
      element.srcObject = null;
    };
  },
};
