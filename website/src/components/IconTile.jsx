import { FILL_BY_TONE } from './tones.js';

export default function IconTile({ icon: Icon, tone = 'brand', isLarge = false }) {
  const sizeClasses = isLarge
    ? 'size-button rounded-medium border-regular border-border'
    : 'size-touch-target rounded-small';

  return (
    <span
      className={`flex shrink-0 items-center justify-center ${sizeClasses} ${FILL_BY_TONE[tone]}`}
    >
      <Icon aria-hidden className={isLarge ? 'size-6.5' : 'size-icon'} />
    </span>
  );
}
