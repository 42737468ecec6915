import { RotateCw, TriangleAlert } from 'lucide-react';

import { Button } from '../components/index.js';
import PublicLayout from '../layout/PublicLayout.jsx';
import PublicMessage from '../layout/PublicMessage.jsx';

/** Shown when a page throws or its code fails to download. The router logs the error. */
export default function ErrorPage() {
  return (
    <PublicLayout title="Something went wrong">
      <PublicMessage
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Check your connection, then reload the page."
      >
        <Button icon={RotateCw} onClick={() => window.location.reload()}>
          Reload
        </Button>
      </PublicMessage>
    </PublicLayout>
  );
}
