import { or, query, where } from 'firebase/firestore';

import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { getClassroomReference, getCollectionReference, getOwnReference } from './documents.js';

/** Copies the classroom, the user's participant, the speakers and the feeds into the store. */
export function startClassroomListeners(context, { onLoss, onDismissal }) {
  const { listeners, sessionId, store } = context;

  listeners.watchDocument('classroom', getClassroomReference(context), classroom => {
    if (!classroom) onDismissal(ErrorReason.CLASSROOM_NOT_FOUND);
    else if (classroom.state === 'ended') onDismissal(ErrorReason.CLASSROOM_ENDED);
    else if (classroom.lessonId !== store.getState().lessonId)
      onDismissal(ErrorReason.LESSON_FINISHED);
    else store.setState({ classroom });
  });

  listeners.watchDocument('self', getOwnReference(context, 'participants'), self => {
    if (self?.sessionId && self.sessionId !== sessionId) {
      onDismissal(ErrorReason.SESSION_REPLACED);
      return;
    }
    const wasConnected = store.getState().self?.connected ?? true;
    if (self) store.setState({ self });
    // The rejoin either reconnects the participant or names the reason for the dismissal.
    if (wasConnected && !self?.connected) {
      onLoss(new Error(`Participant ${context.accountId} was disconnected by the server`));
    }
  });

  const speakersQuery = query(
    getCollectionReference(context, 'participants'),
    or(where('classRole', '==', 'lead'), where('stage', 'in', ['voice', 'video']))
  );
  listeners.watchQuery('speakers', speakersQuery, speakers => {
    // A finished lesson's participants can outlast it until its cleanup completes.
    const { lessonId } = store.getState();
    store.setState({ speakers: speakers.filter(speaker => speaker.lessonId === lessonId) });
  });

  listeners.watchQuery('feeds', getCollectionReference(context, 'feeds'), feeds =>
    store.setState({ feeds })
  );
}
