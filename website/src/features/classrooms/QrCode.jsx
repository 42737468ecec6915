import { createQrPayload } from '@chalkbell/functions/shared/roomCode';
import QRCode from 'qrcode';
import { useMemo } from 'react';

// The blank border that the QR specification requires, in modules.
const QUIET_ZONE_SIZE = 4;

function createPath({ size, data }) {
  const drawModule = (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '';
  return Array.from(data, drawModule).join('');
}

export default function QrCode({ classroom, className = '' }) {
  const text = createQrPayload(classroom);
  const { modules } = useMemo(() => QRCode.create(text), [text]);
  const viewSize = modules.size + 2 * QUIET_ZONE_SIZE;

  return (
    <svg
      role="img"
      aria-label={`QR code of ${classroom.title}`}
      viewBox={`${-QUIET_ZONE_SIZE} ${-QUIET_ZONE_SIZE} ${viewSize} ${viewSize}`}
      shapeRendering="crispEdges"
      className={`shrink-0 bg-surface fill-border forced-color-adjust-none ${className}`}
    >
      <path d={createPath(modules)} />
    </svg>
  );
}
