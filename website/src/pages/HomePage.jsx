import { Navigate } from 'react-router';

import { Card, PageHeader } from '../components/index.js';
import ClassIllustration from '../features/classrooms/ClassIllustration.jsx';
import InstallLinks from '../features/invitation/InstallLinks.jsx';
import JoinSteps from '../features/invitation/JoinSteps.jsx';
import RoomCodeForm from '../features/invitation/RoomCodeForm.jsx';
import { useAccount } from '../session/AccountContext.jsx';
import { formatGreeting } from '../utils/formatGreeting.js';

/** What a student sees. A teacher's home is the classroom list. */
export default function HomePage() {
  const account = useAccount();

  if (account.role === 'teacher') return <Navigate to="/classrooms" replace />;
  return (
    <>
      <PageHeader eyebrow={formatGreeting(account)} title="Join your class" />
      <div className="grid items-start gap-8 medium:grid-cols-2">
        <Card isRaised className="flex flex-col gap-5 p-4">
          <ClassIllustration className="aspect-5/3 w-full" />
          <div className="px-1 pb-2 medium:px-2">
            <RoomCodeForm />
          </div>
        </Card>
        <Card className="flex flex-col gap-5 p-6">
          <h2 className="text-heading">Classes happen in the Chalkbell app</h2>
          <JoinSteps />
          <InstallLinks />
        </Card>
      </div>
    </>
  );
}
