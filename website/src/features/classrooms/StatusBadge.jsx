import { Calendar } from 'lucide-react';

import { Badge } from '../../components/index.js';

export default function StatusBadge({ state }) {
  if (state === 'ended') return <Badge>Ended</Badge>;
  if (state === 'scheduled') {
    return (
      <Badge tone="info" icon={Calendar}>
        Scheduled
      </Badge>
    );
  }
  return (
    <Badge tone="live">
      <span className="size-2 rounded-pill bg-text-primary" />
      <span className="text-overline uppercase">Live</span>
    </Badge>
  );
}
