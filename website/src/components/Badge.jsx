import { FILL_BY_TONE } from './tones.js';

export default function Badge({ tone = 'neutral', icon: Icon, children }) {
  return (
    <span
      className={`inline-flex min-h-6.5 shrink-0 items-center gap-1.5 rounded-pill px-2.5 align-middle text-label-strong whitespace-nowrap text-text-primary ${FILL_BY_TONE[tone]}`}
    >
      {Icon && <Icon aria-hidden className="size-icon-badge" />}
      {children}
    </span>
  );
}
