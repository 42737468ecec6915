import { Card, Notice, PageHeader } from '../components/index.js';
import PasswordForm from '../features/password/PasswordForm.jsx';
import { useAccount } from '../session/AccountContext.jsx';

export default function PasswordPage() {
  const { loginId } = useAccount();

  return (
    <>
      <PageHeader eyebrow={`Signed in as ${loginId}`} title="Change password" />
      <div className="flex max-w-sheet-card flex-col gap-6">
        <Card isRaised className="p-5 medium:p-8">
          <PasswordForm />
        </Card>
        <Notice>
          This signs you out on your other devices, and takes them out of any class they are in.
        </Notice>
      </div>
    </>
  );
}
