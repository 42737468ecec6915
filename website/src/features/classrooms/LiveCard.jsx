import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { ArrowRight, Send } from 'lucide-react';

import { Button, Card } from '../../components/index.js';
import ClassIllustration from './ClassIllustration.jsx';
import LiveSummary from './LiveSummary.jsx';
import QrCode from './QrCode.jsx';
import StatusBadge from './StatusBadge.jsx';

export default function LiveCard({ classroom, onShare }) {
  const { roomId, title, state } = classroom;

  return (
    <Card as="article" isRaised className="@container p-4">
      <div className="flex gap-x-8 gap-y-4 @max-lg:flex-col">
        <ClassIllustration className="aspect-5/3 shrink-0 @lg:w-82 @lg:@max-4xl:hidden" />
        <div className="flex min-w-0 grow flex-col items-start gap-1.5 p-1 @4xl:pl-0">
          <StatusBadge state={state} />
          <h2 className="line-clamp-2 text-display wrap-anywhere">
            <bdi>{title}</bdi>
          </h2>
          <LiveSummary classroom={classroom} />
          <div className="mt-auto flex flex-wrap gap-3 pt-3 @max-lg:w-full @max-lg:*:grow">
            <Button to={`/classrooms/${roomId}`} variant="stage" size="small" icon={ArrowRight}>
              Open classroom
            </Button>
            <Button variant="secondary" size="small" icon={Send} onClick={onShare}>
              Share invitation
            </Button>
          </div>
        </div>
        <div className="flex w-50 shrink-0 flex-col items-center justify-center gap-2 rounded-video bg-accent-brand-tint p-3.5 @max-lg:hidden">
          <QrCode classroom={classroom} className="size-34 rounded-small" />
          <p className="text-heading select-all">{formatRoomCode(roomId)}</p>
        </div>
      </div>
    </Card>
  );
}
