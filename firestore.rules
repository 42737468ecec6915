rules_version = '2';

// docs/data-model.md describes these rules. Every distinct get() is a billed read.
service cloud.firestore {
  match /databases/{database}/documents {

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // An ID token outlives its account's access by up to an hour, so access is tied to the sign-in
    // that joined. Leaving clears authTime, and joining from another device replaces it.
    function hasJoinedWithThisSignIn(participant) {
      return participant.authTime == request.auth.token.auth_time;
    }

    function isConnectedToLiveLesson(participant, classroom) {
      return participant.connected
        && classroom.state == 'live'
        && participant.lessonId == classroom.lessonId;
    }

    // The SDK queues writes while offline. The deadline keeps them from applying late.
    function isBeforeWriteDeadline() {
      return request.resource.data.writeDeadline is timestamp
        && request.time <= request.resource.data.writeDeadline;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function getCallerAccount() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    // The same comparison as getRevocationReason in functions/shared/revocation.js.
    function hasValidAccount() {
      return isSignedIn()
        && !getCallerAccount().disabled
        && request.auth.token.get('validAfter', request.auth.token.auth_time) * 1000
          >= getCallerAccount().tokensValidAfter.toMillis();
    }

    function isInSchool(schoolId) {
      return hasValidAccount() && getCallerAccount().schoolId == schoolId;
    }

    match /schools/{schoolId} {
      allow get: if isInSchool(schoolId);
    }

    match /accounts/{uid} {
      // Also with a revoked token: the account tells its device why it is signed out.
      allow get: if isCaller(uid);
      allow list: if isInSchool(resource.data.schoolId) && getCallerAccount().isSchoolAdmin;
    }

    match /classrooms/{roomId} {

      function getClassroom() {
        return get(/databases/$(database)/documents/classrooms/$(roomId)).data;
      }

      function getCallerParticipant() {
        return get(
          /databases/$(database)/documents/classrooms/$(roomId)/participants/$(request.auth.uid)
        ).data;
      }

      function isParticipant() {
        return isSignedIn() && hasJoinedWithThisSignIn(getCallerParticipant());
      }

      function isOwnerOf(classroom) {
        return isCaller(classroom.ownerTeacherId)
          && hasValidAccount()
          && getCallerAccount().role == 'teacher';
      }

      function canWatch(classroom) {
        return classroom.mode == 'broadcast' && isInSchool(classroom.schoolId);
      }

      allow get: if canWatch(resource.data) || isParticipant();
      allow list: if isOwnerOf(resource.data);

      match /participants/{uid} {

        function hasValidDeviceFields(participant) {
          return participant.isMuted is bool
            && participant.isCameraOff is bool
            && participant.hasMicrophoneAccess is bool
            && participant.hasCameraAccess is bool;
        }

        function keepsHand() {
          return !getChangedFields().hasAny(['handRaised', 'handRaisedAt', 'writeDeadline']);
        }

        function lowersHand() {
          return request.resource.data.handRaised == false
            && request.resource.data.handRaisedAt == null
            && !getChangedFields().hasAny(['writeDeadline']);
        }

        function raisesHand() {
          return request.resource.data.handRaised == true
            && request.resource.data.handRaisedAt == request.time
            && isBeforeWriteDeadline()
            && !resource.data.handRaised
            && resource.data.classRole != 'lead'
            && resource.data.stage == 'none'
            && isConnectedToLiveLesson(resource.data, getClassroom())
            && getClassroom().handsAllowed;
        }

        allow get: if isCaller(uid) || isParticipant();
        allow list: if isParticipant() || isOwnerOf(getClassroom());
        allow update: if isCaller(uid)
          && hasJoinedWithThisSignIn(resource.data)
          && getChangedFields().hasOnly([
            'handRaised', 'handRaisedAt', 'writeDeadline',
            'isMuted', 'isCameraOff', 'hasMicrophoneAccess', 'hasCameraAccess'
          ])
          && hasValidDeviceFields(request.resource.data)
          && (keepsHand() || lowersHand() || raisesHand());
      }

      match /heartbeats/{uid} {
        allow update: if isCaller(uid)
          && getChangedFields().hasOnly(['lastSeenAt'])
          && request.resource.data.lastSeenAt == request.time;
      }

      match /feeds/{uid} {
        allow read: if isParticipant() || canWatch(getClassroom());
      }

      match /inspectionPhotos/{uid} {

        function leadsLessonOf(photo, classroom) {
          return classroom.leadTeacherId == request.auth.uid
            && photo.lessonId == classroom.lessonId;
        }

        function canBePhotographed(participant, classroom) {
          return participant.classRole == 'student'
            && isConnectedToLiveLesson(participant, classroom)
            && classroom.inspectionOn;
        }

        // fileKey is getPhotoKey's, so a record cannot point at another student's photo.
        function isValidPhoto(photo, lessonId) {
          return photo.keys().hasOnly([
              'classroomId', 'lessonId', 'participantId', 'fileKey', 'takenAt', 'writeDeadline'
            ])
            && photo.classroomId == roomId
            && photo.lessonId == lessonId
            && photo.participantId == uid
            && photo.fileKey == 'classrooms/' + roomId + '/photos/' + lessonId + '/' + uid + '.jpg'
            && photo.takenAt == request.time;
        }

        allow read: if isParticipant() && leadsLessonOf(resource.data, getClassroom());
        allow create, update: if isCaller(uid)
          && isParticipant()
          && canBePhotographed(getCallerParticipant(), getClassroom())
          && isValidPhoto(request.resource.data, getClassroom().lessonId)
          && isBeforeWriteDeadline();
      }

      function isLead() {
        return isParticipant() && getClassroom().leadTeacherId == request.auth.uid;
      }

      function canReadActivity(activity) {
        return isParticipant() && activity.lessonId == getCallerParticipant().lessonId;
      }

      function canReadResponse(response) {
        return (isParticipant() && response.participantId == request.auth.uid) || isLead();
      }

      // closesAt decides, because the task that sets the state can be late.
      function acceptsResponses(activity) {
        return activity.state == 'open'
          && request.time < activity.closesAt
          && activity.lessonId == getClassroom().lessonId;
      }

      function namesResponder(response, responder) {
        return response.participantId == request.auth.uid
          && response.displayName == responder.displayName
          && response.classRole == responder.classRole
          && responder.classRole != 'lead';
      }

      function canRespond(activity, response) {
        return canReadActivity(activity)
          && acceptsResponses(activity)
          && namesResponder(response, getCallerParticipant());
      }

      match /quizzes/{quizId} {

        function getQuiz() {
          return get(/databases/$(database)/documents/classrooms/$(roomId)/quizzes/$(quizId)).data;
        }

        function isValidAnswer(answer) {
          return answer.keys().hasOnly([
              'quizId', 'participantId', 'displayName', 'classRole', 'choiceIndex', 'answeredAt'
            ])
            && answer.quizId == quizId
            && answer.choiceIndex is int
            && answer.choiceIndex >= 0
            && answer.choiceIndex < getQuiz().options.size()
            && answer.answeredAt == request.time;
        }

        allow read: if canReadActivity(resource.data);

        match /answerKey/current {
          allow get: if isLead();
        }

        match /roster/final {
          allow get: if isLead();
        }

        match /answers/{answerId} {
          allow read: if canReadResponse(resource.data);
          allow create: if canRespond(getQuiz(), request.resource.data)
            && answerId == quizId + '_' + request.auth.uid
            && isValidAnswer(request.resource.data);
        }
      }

      match /checkins/{checkInId} {

        function getCheckIn() {
          return get(
            /databases/$(database)/documents/classrooms/$(roomId)/checkins/$(checkInId)
          ).data;
        }

        function isValidMark(mark) {
          return mark.keys().hasOnly([
              'checkInId', 'participantId', 'displayName', 'classRole', 'markedAt'
            ])
            && mark.checkInId == checkInId
            && mark.markedAt == request.time;
        }

        allow read: if canReadActivity(resource.data);

        match /roster/final {
          allow get: if isLead();
        }

        match /marks/{uid} {
          allow read: if canReadResponse(resource.data);
          allow create: if isCaller(uid)
            && canRespond(getCheckIn(), request.resource.data)
            && isValidMark(request.resource.data);
        }
      }

      match /courseware/{coursewareId} {
        allow read: if isOwnerOf(getClassroom()) || isLead();
      }

      match /playback/current {

        function isStopped(playback) {
          return playback.coursewareId == null
            && playback.name == null
            && playback.kind == null
            && playback.fileKey == null
            && playback.pageCount == null
            && playback.durationSec == null;
        }

        // Participants may download the files under fileKey, so it has to be the record's.
        function copiesReadyRecord(playback) {
          let record = get(
            /databases/$(database)/documents/classrooms/$(roomId)/courseware/$(playback.coursewareId)
          ).data;
          return record.status == 'ready'
            && playback.name == record.name
            && playback.kind == record.kind
            && playback.fileKey == record.fileKey
            && playback.pageCount == record.pageCount
            && playback.durationSec == record.durationSec;
        }

        function hasValidPage(playback) {
          return playback.page is int
            && playback.page >= 1
            && playback.page <= (playback.pageCount == null ? 1 : playback.pageCount);
        }

        function hasValidPosition(playback) {
          return playback.durationSec == null
            ? playback.positionSec == 0 && playback.playing == false
            : playback.playing is bool
              && playback.positionSec >= 0
              && playback.positionSec <= playback.durationSec;
        }

        allow get: if isParticipant();
        allow update: if isCaller(resource.data.ownerId)
          && isLead()
          && getChangedFields().hasOnly([
            'coursewareId', 'name', 'kind', 'fileKey', 'pageCount', 'durationSec',
            'page', 'positionSec', 'playing', 'updatedAt', 'writeDeadline'
          ])
          && request.resource.data.updatedAt == request.time
          && isBeforeWriteDeadline()
          && (isStopped(request.resource.data) || copiesReadyRecord(request.resource.data))
          && hasValidPage(request.resource.data)
          && hasValidPosition(request.resource.data);
      }

      match /messages/{messageId} {

        function isInCallerLesson(message) {
          return message.lessonId == getCallerParticipant().lessonId;
        }

        // 500 is MAX_MESSAGE_LENGTH. size() counts UTF-16 units, like JavaScript's length.
        function isValidText(text) {
          return text is string && text.size() <= 500 && !text.matches('[\\s\\p{Z}]*');
        }

        function isValidMessage(message) {
          return message.keys().hasOnly([
              'classroomId', 'lessonId', 'senderId', 'senderName', 'senderRole',
              'text', 'sentAt', 'deleted'
            ])
            && message.classroomId == roomId
            && isValidText(message.text)
            && message.sentAt == request.time
            && message.deleted == false;
        }

        function namesSender(message, sender) {
          return message.senderId == request.auth.uid
            && message.senderName == sender.displayName
            && message.senderRole == sender.classRole;
        }

        function canChat(sender, classroom) {
          return isConnectedToLiveLesson(sender, classroom)
            && (sender.classRole != 'student' || classroom.chatAllowed);
        }

        // A chat limit names one message, so a batch cannot carry a second one.
        function updatesChatLimit() {
          let chatLimit = getAfter(
            /databases/$(database)/documents/classrooms/$(roomId)/chatLimits/$(request.auth.uid)
          ).data;
          return chatLimit.messageId == messageId && chatLimit.lastSentAt == request.time;
        }

        allow get: if isParticipant() && (resource == null || isInCallerLesson(resource.data));
        allow list: if isParticipant() && isInCallerLesson(resource.data);
        allow create: if isParticipant()
          && isValidMessage(request.resource.data)
          && isInCallerLesson(request.resource.data)
          && namesSender(request.resource.data, getCallerParticipant())
          && canChat(getCallerParticipant(), getClassroom())
          && updatesChatLimit();
      }

      match /chatLimits/{uid} {

        function namesNewMessage(chatLimit) {
          return getAfter(
            /databases/$(database)/documents/classrooms/$(roomId)/messages/$(chatLimit.messageId)
          ).data.sentAt == request.time;
        }

        function isValidChatLimit(chatLimit) {
          return chatLimit.keys().hasOnly(['messageId', 'lastSentAt', 'writeDeadline'])
            && chatLimit.lastSentAt == request.time
            && isBeforeWriteDeadline()
            && namesNewMessage(chatLimit);
        }

        // 1000 is MIN_MESSAGE_INTERVAL_MS.
        function hasMessageIntervalElapsed() {
          return request.time >= resource.data.lastSentAt + duration.value(1000, 'ms');
        }

        allow create: if isCaller(uid) && isValidChatLimit(request.resource.data);
        allow update: if isCaller(uid)
          && hasMessageIntervalElapsed()
          && isValidChatLimit(request.resource.data);
      }
    }
  }
}
