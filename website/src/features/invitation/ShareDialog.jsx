import { createInvitation, createInvitationUrl } from '@chalkbell/client/classrooms/invitation';
import { Link2, Mail, Share2 } from 'lucide-react';
import { useState } from 'react';

import { Button, CopyButton, Dialog, Notice } from '../../components/index.js';

function createMailUrl(subject, body) {
  // RFC 6068 requires CRLF line breaks.
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return `mailto:?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export default function ShareDialog({ classroom, onClose }) {
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const { origin } = window.location;
  const invitation = createInvitation(origin, classroom);
  const subject = `Join ${classroom.title} on Chalkbell`;
  const canShare = 'share' in navigator;

  async function shareInvitation() {
    try {
      await navigator.share({ title: subject, text: invitation });
    } catch (error) {
      // AbortError means that the user closed the share sheet.
      setHasShareFailed(error.name !== 'AbortError');
    }
  }

  return (
    <Dialog
      title="Share invitation"
      message="Send this to families by message or email. The same link works for every lesson."
      onClose={onClose}
    >
      <div className="flex flex-col gap-4">
        <blockquote className="rounded-medium bg-accent-brand-tint p-4 wrap-anywhere whitespace-pre-wrap select-all">
          {invitation}
        </blockquote>
        {hasShareFailed && <Notice tone="danger">Couldn’t share. Copy the message instead.</Notice>}
        <CopyButton text={invitation} variant="primary" size="regular" data-autofocus>
          Copy message
        </CopyButton>
        <div className="flex flex-wrap gap-3 *:grow">
          {canShare && (
            <Button variant="secondary" size="small" icon={Share2} onClick={shareInvitation}>
              Share…
            </Button>
          )}
          <Button
            to={createMailUrl(subject, invitation)}
            variant="secondary"
            size="small"
            icon={Mail}
          >
            Email
          </Button>
          <CopyButton text={createInvitationUrl(origin, classroom.roomId)} icon={Link2}>
            Copy link
          </CopyButton>
        </div>
      </div>
    </Dialog>
  );
}
