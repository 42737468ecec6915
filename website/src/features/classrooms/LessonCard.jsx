import { Card } from '../../components/index.js';
import ClassIllustration from './ClassIllustration.jsx';
import LiveSummary from './LiveSummary.jsx';

const START_HINT_BY_MODE = {
  interactive:
    'Scan the code in the Chalkbell app and join as the lead teacher. Students who come early wait inside.',
  broadcast: 'Scan the code in the Chalkbell app, check your camera, then go live.',
};

function LessonStatus({ classroom }) {
  if (classroom.state === 'live') {
    return (
      <>
        <h2 className="text-heading">A lesson is running</h2>
        <LiveSummary classroom={classroom} />
      </>
    );
  }
  const isEnded = classroom.state === 'ended';
  return (
    <>
      <h2 className="text-heading">{isEnded ? 'This class has ended' : 'Ready when you are'}</h2>
      <p className="text-text-secondary">
        {isEnded
          ? 'Nobody can join it anymore. To teach it again, duplicate it and share the new invitation.'
          : START_HINT_BY_MODE[classroom.mode]}
      </p>
    </>
  );
}

export default function LessonCard({ classroom }) {
  return (
    <Card className="flex flex-wrap items-center gap-x-6 gap-y-4 p-4">
      <ClassIllustration
        className={`aspect-5/3 min-w-0 grow basis-56 ${classroom.state === 'ended' ? 'opacity-60 grayscale' : ''}`}
      />
      <div className="flex grow basis-56 flex-col gap-1.5 p-1">
        <LessonStatus classroom={classroom} />
      </div>
    </Card>
  );
}
