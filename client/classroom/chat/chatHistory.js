import { getDocsFromServer, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

import { MESSAGE_PAGE_SIZE } from '@chalkbell/functions/shared/limits';

import { convertError } from '../../errors.js';
import { getCollectionReference, readDocument } from '../documents.js';

/** Keeps `messages`, oldest first: the newest page live, and older pages on request. */
export function createChatHistory(context) {
  const { listeners, store } = context;
  let oldestSnapshot = null;
  let isLoadingOlder = false;

  function createPageQuery(...constraints) {
    return query(
      getCollectionReference(context, 'messages'),
      where('lessonId', '==', store.getState().lessonId),
      orderBy('sentAt', 'desc'),
      ...constraints,
      limit(MESSAGE_PAGE_SIZE)
    );
  }

  function applyNewestPage(documents, snapshot) {
    // A message that the server has not acknowledged is shown from the outbox instead.
    const page = documents
      .filter((_message, index) => !snapshot.docs[index].metadata.hasPendingWrites)
      .reverse();
    const knownMessages = store.getState().messages ?? [];
    const overlapIndex = knownMessages.findLastIndex(({ id }) => id === page[0]?.id);
    if (overlapIndex >= 0) {
      store.setState({ messages: [...knownMessages.slice(0, overlapIndex), ...page] });
      return;
    }
    // More than a page may have been missed. Starting again from this page leaves no gap.
    oldestSnapshot = snapshot.docs.at(-1);
    store.setState({ messages: page, hasOlderMessages: snapshot.size === MESSAGE_PAGE_SIZE });
  }

  function start() {
    listeners.watchQuery('messages', createPageQuery(), applyNewestPage);
  }

  async function loadOlderMessages() {
    if (isLoadingOlder || !store.getState().hasOlderMessages) return;
    isLoadingOlder = true;
    const cursor = oldestSnapshot;
    try {
      const snapshot = await getDocsFromServer(createPageQuery(startAfter(cursor)));
      if (cursor !== oldestSnapshot) return;
      oldestSnapshot = snapshot.docs.at(-1);
      store.setState(({ messages }) => ({
        messages: [...snapshot.docs.map(readDocument).reverse(), ...messages],
        hasOlderMessages: snapshot.size === MESSAGE_PAGE_SIZE,
      }));
    } catch (error) {
      throw convertError(error);
    } finally {
      isLoadingOlder = false;
    }
  }

  return { start, loadOlderMessages };
}
