import { firestore } from './admin.js';

/**
 * Stores a connected student for each of `displayNames`, with no device behind it. Resolves to
 * `{storeAnswers(choiceIndexes), storeMarks(markCount)}`, which respond for the first students.
 */
export async function storeStudents({ roomId, lessonId }, displayNames) {
  const classroom = firestore.doc(`classrooms/${roomId}`);
  const students = displayNames.map((displayName, index) => ({
    accountId: `stored-student-${index}`,
    displayName,
    lessonId,
    classRole: 'student',
    connected: true,
    connectedAt: new Date(),
    stage: 'none',
    handRaised: false,
    hasMicrophoneAccess: true,
    hasCameraAccess: true,
  }));
  const batch = firestore.batch();
  students.forEach(student =>
    batch.set(classroom.collection('participants').doc(student.accountId), student)
  );
  await batch.commit();

  /** Gives the first students one of `responses` each, in the open activity. */
  async function storeResponses(collectionName, responseCollectionName, responses) {
    const openActivities = await classroom
      .collection(collectionName)
      .where('state', '==', 'open')
      .get();
    const collection = openActivities.docs[0].ref.collection(responseCollectionName);
    const responseBatch = firestore.batch();
    responses.forEach((fields, index) => {
      const { accountId: participantId, displayName, classRole } = students[index];
      responseBatch.set(collection.doc(participantId), {
        ...fields,
        participantId,
        displayName,
        classRole,
      });
    });
    await responseBatch.commit();
  }

  return {
    storeAnswers: choiceIndexes =>
      storeResponses(
        'quizzes',
        'answers',
        choiceIndexes.map(choiceIndex => ({ choiceIndex }))
      ),
    storeMarks: markCount =>
      storeResponses('checkins', 'marks', Array(markCount).fill({ markedAt: new Date() })),
  };
}
