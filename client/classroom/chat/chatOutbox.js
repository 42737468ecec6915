import { doc, getDocFromServer, serverTimestamp, writeBatch } from 'firebase/firestore';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import {
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_INTERVAL_MS,
  WRITE_LIFETIME_MS,
} from '@chalkbell/functions/shared/limits';

import { ClientError, convertError } from '../../errors.js';
import { createWriteDeadline, getCollectionReference, getOwnReference } from '../documents.js';
import { watchStore } from '../watchStore.js';

/**
 * Sends the user's messages in order, within the rules' rate limit. An `outbox` entry is
 * `{id, text, status}`, with the status `pending` or `failed`, until `messages` contains it.
 */
export function createChatOutbox(context) {
  const { accountId, backend, roomId, store } = context;
  const messages = getCollectionReference(context, 'messages');
  const runInOrder = pLimit(1);
  let sendInterval = Promise.resolve();
  let isClosed = false;

  function updateOutbox(update) {
    store.setState(({ outbox }) => ({ outbox: update(outbox) }));
  }

  function setStatus(messageId, status) {
    updateOutbox(outbox =>
      outbox.map(entry => (entry.id === messageId ? { ...entry, status } : entry))
    );
  }

  function discardChatMessage(messageId) {
    updateOutbox(outbox => outbox.filter(({ id }) => id !== messageId));
  }

  function commitMessage({ id, text }) {
    const { lessonId, self } = store.getState();
    return writeBatch(backend.firestore)
      .set(doc(messages, id), {
        classroomId: roomId,
        lessonId,
        senderId: accountId,
        senderName: self.displayName,
        senderRole: self.classRole,
        text,
        sentAt: serverTimestamp(),
        deleted: false,
      })
      .set(getOwnReference(context, 'chatLimits'), {
        messageId: id,
        lastSentAt: serverTimestamp(),
        writeDeadline: createWriteDeadline(store),
      })
      .commit();
  }

  /** The rules also refuse a message that an earlier attempt stored without acknowledgement. */
  async function storeMessage(entry) {
    try {
      await commitMessage(entry);
    } catch (error) {
      const snapshot = await getDocFromServer(doc(messages, entry.id));
      if (!snapshot.exists()) throw error;
      discardChatMessage(entry.id);
    }
  }

  async function deliverMessage(entry) {
    await sendInterval;
    if (isClosed) return;
    try {
      await pTimeout(storeMessage(entry), {
        milliseconds: WRITE_LIFETIME_MS,
        message: new ClientError(
          ErrorReason.NETWORK_UNAVAILABLE,
          `Message ${entry.id} not acknowledged within ${WRITE_LIFETIME_MS} ms`
        ),
      });
      sendInterval = new Promise(resolve => setTimeout(resolve, MIN_MESSAGE_INTERVAL_MS));
    } catch (error) {
      setStatus(entry.id, 'failed');
      throw convertError(error);
    }
  }

  /** Resolves when the server has the message. On a rejection it stays in the outbox as failed. */
  async function sendChatMessage(typedText) {
    const text = typedText.trim();
    if (text.length === 0 || text.length > MAX_MESSAGE_LENGTH) {
      throw new ClientError(
        ErrorReason.INVALID_INPUT,
        `text has ${text.length} characters; expected 1 to ${MAX_MESSAGE_LENGTH}`
      );
    }
    const entry = { id: doc(messages).id, text, status: 'pending' };
    updateOutbox(outbox => [...outbox, entry]);
    await runInOrder(deliverMessage, entry);
  }

  async function retryChatMessage(messageId) {
    const entry = store.getState().outbox.find(({ id }) => id === messageId);
    if (entry?.status !== 'failed') return;
    setStatus(messageId, 'pending');
    await runInOrder(deliverMessage, entry);
  }

  function removeDeliveredEntries() {
    const state = store.getState();
    const outbox = state.outbox.filter(entry => !state.messages.some(({ id }) => id === entry.id));
    if (outbox.length < state.outbox.length) store.setState({ outbox });
  }

  context.onClose(watchStore(store, state => [state.messages], removeDeliveredEntries));
  context.onClose(() => {
    isClosed = true;
  });

  return { sendChatMessage, retryChatMessage, discardChatMessage };
}
