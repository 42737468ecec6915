import { CircleAlert, Info } from 'lucide-react';

import { FILL_BY_TONE } from './tones.js';

/** A message within a page or a form. A screen reader announces it when it appears. */
export default function Notice({ tone = 'info', icon, className = '', children }) {
  const isError = tone === 'danger';
  const Icon = icon ?? (isError ? CircleAlert : Info);

  return (
    <div
      role={isError ? 'alert' : 'status'}
      className={`flex gap-3 rounded-medium px-4 py-3 ${FILL_BY_TONE[tone]} ${className}`}
    >
      <Icon aria-hidden className="mt-0.5 size-icon-small shrink-0" />
      <div className="min-w-0 wrap-anywhere">{children}</div>
    </div>
  );
}
