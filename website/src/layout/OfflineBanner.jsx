import { WifiOff } from 'lucide-react';

import { useIsOnline } from '../utils/useIsOnline.js';

export default function OfflineBanner({ className = '' }) {
  if (useIsOnline()) return null;

  return (
    <div
      role="alert"
      className={`flex items-center gap-3 rounded-medium border-regular border-border bg-accent-inspection px-4 py-2.5 ${className}`}
    >
      <WifiOff aria-hidden className="size-icon shrink-0" />
      <div>
        <p className="text-body-strong">No connection</p>
        <p className="text-caption">Check your Wi-Fi or mobile data.</p>
      </div>
    </div>
  );
}
