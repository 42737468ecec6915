import { randomUUID } from 'node:crypto';

import { WRITE_LIFETIME_MS } from '@chalkbell/functions/shared/limits';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/environment.js';
import { getButton, getMessageInput } from './locators.js';

const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const COMMIT_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${DOCUMENTS_PATH}:commit`;

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').tap();
}

function encodeValue(value) {
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  return typeof value === 'boolean' ? { booleanValue: value } : { stringValue: value };
}

function encodeWrite(documentPath, fields, serverTimeField) {
  const entries = Object.entries(fields).map(([name, value]) => [name, encodeValue(value)]);
  return {
    update: { name: `${DOCUMENTS_PATH}/${documentPath}`, fields: Object.fromEntries(entries) },
    updateTransforms: [{ fieldPath: serverTimeField, setToServerValue: 'REQUEST_TIME' }],
  };
}

function readIdToken(page) {
  return page.evaluate(() => {
    const key = Object.keys(sessionStorage).find(name => name.startsWith('firebase:authUser:'));
    return JSON.parse(sessionStorage.getItem(key)).stsTokenManager.accessToken;
  });
}

/**
 * Sends a message through Firestore's REST API and resolves to the HTTP status. It uses the page's
 * own ID token: the rules would refuse that of another sign-in whatever `chatAllowed` is.
 */
export async function sendMessageThroughApi(page, { classroom, student, text }) {
  const classroomPath = `classrooms/${classroom.roomId}`;
  const messageId = randomUUID();
  const writeDeadline = new Date(Date.now() + WRITE_LIFETIME_MS);
  const message = {
    classroomId: classroom.roomId,
    lessonId: classroom.lessonId,
    senderId: student.id,
    senderName: student.displayName,
    senderRole: 'student',
    text,
    deleted: false,
  };
  const writes = [
    encodeWrite(`${classroomPath}/messages/${messageId}`, message, 'sentAt'),
    encodeWrite(
      `${classroomPath}/chatLimits/${student.id}`,
      { messageId, writeDeadline },
      'lastSentAt'
    ),
  ];
  const response = await fetch(COMMIT_URL, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await readIdToken(page)}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ writes }),
  });
  return response.status;
}
