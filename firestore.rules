// Made by `npm run rules` from the definitions in types/. Edit those, not this file.
// Whatever is not matched here is the server's alone: secrets, usage, jobs, codes, audio, the index.
rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
    // An unverified token stops counting once the owner of its address has claimed the account.
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid
        && (request.auth.token.get('email_verified', false) == true
          || !exists(/databases/$(database)/documents/users/$(uid)/claims/address));
    }

    // A token outlives its user by up to an hour, so writes also check for a deletion.
    function isOwnWrite(uid, id, d) {
      return isOwner(uid) && d.userId == uid && d.id == id && d.changedAt == request.time
        && !exists(/databases/$(database)/documents/deletions/$(uid));
    }

    function isLive() {
      return resource != null && !('deleted' in resource.data);
    }

    function writtenFields(d) {
      return isLive() ? d.diff(resource.data).affectedKeys() : d.keys().toSet();
    }

    function writesOnly(d, written, fields) {
      return written.hasOnly(fields.concat(['id', 'userId', 'changedAt', 'editedAt']))
        && d.get('editedAt', {}).keys().hasOnly(fields);
    }

    function isTombstone(d) {
      return resource != null && d.get('deleted', false) == true
        && d.keys().hasOnly(['id', 'userId', 'changedAt', 'deleted', 'deletedAt', 'expiresAt'])
        && d.deletedAt is int && d.expiresAt is timestamp;
    }

    match /users/{uid} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, uid, request.resource.data)
        && (isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['name', 'signature', 'locale', 'timezone', 'timezonePinned', 'morningTime', 'eveningTime', 'voice', 'alerts', 'privateDomains', 'lockEnabled', 'tourDone', 'deviceToken'])
          && isLive()
          && (!('name' in written) || d.name is string && d.name.size() <= 100)
          && (!('signature' in written) || d.signature is string && d.signature.size() <= 1000)
          && (!('locale' in written) || d.locale in ['en', 'fr', 'de'])
          && (!('timezone' in written) || d.timezone is string && d.timezone.size() >= 1 && d.timezone.size() <= 64)
          && (!('timezonePinned' in written) || d.timezonePinned is bool)
          && (!('morningTime' in written) || d.morningTime is string && d.morningTime.matches("^([01][0-9]|2[0-3]):[0-5][0-9]$"))
          && (!('eveningTime' in written) || d.eveningTime is string && d.eveningTime.matches("^([01][0-9]|2[0-3]):[0-5][0-9]$"))
          && (!('voice' in written) || d.voice is string && d.voice.size() <= 100 || d.voice == null)
          && (!('alerts' in written) || d.alerts is map && d.alerts.size() == 3 && (d.alerts.action is bool) && (d.alerts.drift is bool) && (d.alerts.signal is bool))
          && (!('privateDomains' in written) || d.privateDomains is list && d.privateDomains.size() <= 100 && d.privateDomains.join('').size() <= 25300)
          && (!('lockEnabled' in written) || d.lockEnabled is bool)
          && (!('tourDone' in written) || d.tourDone is bool)
          && (!('deviceToken' in written) || d.deviceToken is string && d.deviceToken.size() <= 4096 || d.deviceToken == null);
      }
    }

    match /users/{uid}/feeds/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['title', 'keywords', 'paused'])
          && isLive()
          && (!('title' in written) || d.title is string && d.title.size() <= 200)
          && (!('keywords' in written) || d.keywords is list && d.keywords.size() <= 30 && d.keywords.join('').size() <= 3000)
          && (!('paused' in written) || d.paused is bool);
      }
    }

    match /users/{uid}/briefs/{id} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/signals/{id} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/alerts/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['read'])
          && isLive()
          && (!('read' in written) || d.read is bool);
      }
    }

    match /users/{uid}/commitments/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isTombstone(request.resource.data) || isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['direction', 'contactId', 'text', 'dueAt', 'status', 'sourceType', 'sourceId', 'snoozedUntil', 'doneAt', 'createdAt'])
          && d.keys().hasAll(['direction', 'text', 'createdAt'])
          && (!('direction' in written) || d.direction in ['owe', 'owed'])
          && (!('contactId' in written) || d.contactId is string && d.contactId.size() >= 1 && d.contactId.size() <= 200 && d.contactId.matches("^[^/]+$") || d.contactId == null)
          && (!('text' in written) || d.text is string && d.text.size() >= 1 && d.text.size() <= 1000)
          && (!('dueAt' in written) || d.dueAt is int || d.dueAt == null)
          && (!('status' in written) || d.status in ['open', 'chased', 'done', 'cancelled'])
          && (!('sourceType' in written) || d.sourceType in ['manual', 'mail', 'debrief', 'chat'])
          && (!('sourceId' in written) || d.sourceId is string && d.sourceId.size() >= 1 && d.sourceId.size() <= 200 && d.sourceId.matches("^[^/]+$") || d.sourceId == null)
          && (!('snoozedUntil' in written) || d.snoozedUntil is int || d.snoozedUntil == null)
          && (!('doneAt' in written) || d.doneAt is int || d.doneAt == null)
          && (!('createdAt' in written) || d.createdAt is int);
      }
    }

    match /users/{uid}/contacts/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isTombstone(request.resource.data) || isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['name', 'emails', 'company', 'cadenceDays', 'lastInteractionAt', 'driftScore', 'notes', 'muted', 'language', 'formality'])
          && d.keys().hasAll(['name'])
          && (!('name' in written) || d.name is string && d.name.size() >= 1 && d.name.size() <= 200)
          && (!('emails' in written) || d.emails is list && d.emails.size() <= 20 && d.emails.join('').size() <= 5080)
          && (!('company' in written) || d.company is string && d.company.size() <= 200)
          && (!('cadenceDays' in written) || d.cadenceDays is int && d.cadenceDays >= 1 && d.cadenceDays <= 3650)
          && (!('lastInteractionAt' in written) || d.lastInteractionAt is int || d.lastInteractionAt == null)
          && (!('driftScore' in written) || d.driftScore is number && d.driftScore >= 0 && d.driftScore <= 1)
          && (!('notes' in written) || d.notes is string && d.notes.size() <= 10000)
          && (!('muted' in written) || d.muted is bool)
          && (!('language' in written) || d.language in ['en', 'fr', 'de'] || d.language == null)
          && (!('formality' in written) || d.formality in ['formal', 'informal'] || d.formality == null);
      }
    }

    match /users/{uid}/drafts/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['toEmail', 'cc', 'subject', 'body'])
          && isLive()
          && resource.data.status in ['pending', 'failed']
          && (!('toEmail' in written) || d.toEmail is string && d.toEmail.size() <= 254)
          && (!('cc' in written) || d.cc is list && d.cc.size() <= 20 && d.cc.join('').size() <= 5080)
          && (!('subject' in written) || d.subject is string && d.subject.size() <= 500)
          && (!('body' in written) || d.body is string && d.body.size() <= 50000);
      }
    }

    match /users/{uid}/suggestions/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['status'])
          && isLive()
          && (!('status' in written) || d.status in ['open', 'tracked', 'dismissed']);
      }
    }

    match /users/{uid}/meetings/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isTombstone(request.resource.data) || isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['title', 'startAt', 'endAt', 'allDayDate', 'location', 'attendeeContactIds', 'debriefSkipped'])
          && d.keys().hasAll(['title', 'startAt', 'endAt'])
          && (!('title' in written) || d.title is string && d.title.size() <= 500)
          && (!('startAt' in written) || d.startAt is int)
          && (!('endAt' in written) || d.endAt is int)
          && (!('allDayDate' in written) || d.allDayDate is string && d.allDayDate.matches("^[0-9]{4}-[0-9]{2}-[0-9]{2}$") || d.allDayDate == null)
          && (!('location' in written) || d.location is string && d.location.size() <= 500)
          && (!('attendeeContactIds' in written) || d.attendeeContactIds is list && d.attendeeContactIds.size() <= 100 && d.attendeeContactIds.join('').size() <= 20000)
          && (!('debriefSkipped' in written) || d.debriefSkipped is bool);
      }
    }

    match /users/{uid}/accounts/{id} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/messages/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['state', 'stateReason'])
          && isLive()
          && (!('state' in written) || d.state in ['arrived', 'waiting', 'handled'])
          && (!('stateReason' in written) || d.stateReason in ['newsletter', 'notification', 'autoReply', 'bounce', 'replied', 'newerMail', 'filed', 'old', 'byUser'] || d.stateReason == null);
      }
    }

    match /users/{uid}/contactProposals/{id} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/scenarios/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isTombstone(request.resource.data) || isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['watches'])
          && isLive()
          && (!('watches' in written) || d.watches is list && d.watches.size() <= 30);
      }
    }

    match /users/{uid}/chatMessages/{id} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/debriefs/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isTombstone(request.resource.data) || isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['meetingId', 'contactIds', 'text', 'writtenAt'])
          && d.keys().hasAll(['text', 'writtenAt'])
          && (!('meetingId' in written) || d.meetingId is string && d.meetingId.size() >= 1 && d.meetingId.size() <= 200 && d.meetingId.matches("^[^/]+$") || d.meetingId == null)
          && (!('contactIds' in written) || d.contactIds is list && d.contactIds.size() <= 100 && d.contactIds.join('').size() <= 20000)
          && (!('text' in written) || d.text is string && d.text.size() <= 20000)
          && (!('writtenAt' in written) || d.writtenAt is int);
      }
    }

    match /users/{uid}/facts/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isTombstone(request.resource.data) || isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['statement', 'userCorrected', 'markedWrong'])
          && isLive()
          && (!('statement' in written) || d.statement is string && d.statement.size() >= 1 && d.statement.size() <= 500)
          && (!('userCorrected' in written) || d.userCorrected is bool)
          && (!('markedWrong' in written) || d.markedWrong is bool);
      }
    }

    match /users/{uid}/notes/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isOwnWrite(uid, id, request.resource.data)
        && (isTombstone(request.resource.data) || isValid(request.resource.data));
      function isValid(d) {
        let written = writtenFields(d);
        return writesOnly(d, written, ['kind', 'title', 'body', 'versions', 'updatedAt'])
          && d.keys().hasAll(['kind', 'updatedAt'])
          && (!('kind' in written) || d.kind in ['memo', 'scribe'])
          && (!('title' in written) || d.title is string && d.title.size() <= 200)
          && (!('body' in written) || d.body is string && d.body.size() <= 50000)
          && (!('versions' in written) || d.versions is list && d.versions.size() <= 50)
          && (!('updatedAt' in written) || d.updatedAt is int);
      }
    }
  }
}
