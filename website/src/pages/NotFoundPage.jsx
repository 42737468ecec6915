import { Compass } from 'lucide-react';

import { Button } from '../components/index.js';
import PublicLayout from '../layout/PublicLayout.jsx';
import PublicMessage from '../layout/PublicMessage.jsx';

export default function NotFoundPage() {
  return (
    <PublicLayout title="Page not found">
      <PublicMessage
        icon={Compass}
        title="Page not found"
        message="The address may be mistyped, or the page may have moved."
      >
        <Button to="/">Go to your home page</Button>
      </PublicMessage>
    </PublicLayout>
  );
}
