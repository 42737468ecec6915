import illustrationUrl from './classIllustration.svg';

/** A drawing of a teacher at a chalkboard. It is decoration, not the class's video. */
export default function ClassIllustration({ className = '' }) {
  return <img src={illustrationUrl} alt="" className={`rounded-video object-cover ${className}`} />;
}
