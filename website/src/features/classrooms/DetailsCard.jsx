import { format } from 'date-fns';
import { Calendar, Camera, Pencil, UserRound } from 'lucide-react';

import { Button, Card, IconTile } from '../../components/index.js';
import { formatInterval } from './formatting.js';
import { MODES } from './modes.js';

function getDetails({ mode, inspectionIntervalSec, ownerName, createdAtMs }) {
  const { icon, tone, label, description } = MODES[mode];
  return [
    { icon, tone, name: `${label} class`, value: description },
    mode === 'interactive' && {
      icon: Camera,
      tone: 'warning',
      name: 'Photo inspection',
      value: `${formatInterval(inspectionIntervalSec)}, while you have it on in class.`,
    },
    { icon: UserRound, tone: 'brand', name: 'Teacher', value: ownerName },
    { icon: Calendar, tone: 'info', name: 'Created', value: format(createdAtMs, 'MMMM d, yyyy') },
  ].filter(Boolean);
}

export default function DetailsCard({ classroom, onEdit }) {
  return (
    <Card className="flex grow flex-col px-5 pt-4 pb-2 medium:px-6">
      <div className="flex min-h-touch-target items-center justify-between">
        <h2 className="text-heading">Details</h2>
        {classroom.state !== 'ended' && (
          <Button variant="secondary" size="small" icon={Pencil} onClick={onEdit}>
            Edit
          </Button>
        )}
      </div>
      <ul className="mt-2 flex grow flex-col divide-y divide-divider">
        {getDetails(classroom).map(({ icon, tone, name, value }) => (
          <li key={name} className="flex grow items-center gap-3 py-3.5">
            <IconTile icon={icon} tone={tone} />
            <div className="min-w-0">
              <p className="text-body-strong">{name}</p>
              <p className="text-caption wrap-anywhere text-text-secondary">{value}</p>
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
