rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isSubscribedOwner(userId) {
      return isOwner(userId)
        && get(/databases/$(database)/documents/subscriptions/$(userId)).data.periodEnd > request.time;
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasAll(keys) && request.resource.data.keys().hasOnly(keys);
    }

    // A new document starts at 1.
    function isIncremented(field) {
      return request.resource.data[field] == (resource == null ? 0 : resource.data[field]) + 1;
    }

    // MAX_BODY_BYTES in src/contract/syncEndpoint.ts.
    function isValidBody(body) {
      return body is string && body.toUtf8().size() <= 900000;
    }

    match /users/{userId} {
      allow read: if isOwner(userId);

      match /counters/sync {
        allow read: if isOwner(userId);
        allow create, update: if isSubscribedOwner(userId) && hasExactKeys(['sequence']) && isIncremented('sequence');
      }

      match /records/{documentId} {
        // The same commit must advance the counter, or other devices' cursors would skip the write.
        function hasNextSequence(record) {
          let counterPath = /databases/$(database)/documents/users/$(userId)/counters/sync;
          return record.sequence == getAfter(counterPath).data.sequence
            && (!exists(counterPath) || record.sequence > get(counterPath).data.sequence);
        }

        function isValidRecord(record) {
          return hasExactKeys(['kind', 'recordId', 'revision', 'sequence', 'formatVersion', 'mutationIds', 'body'])
            && record.kind in ['missions', 'aircraft', 'userPoints', 'traces']
            && documentId == record.kind + '.' + record.recordId
            && isIncremented('revision')
            && hasNextSequence(record)
            && record.formatVersion is int
            && record.formatVersion >= (resource == null ? 1 : resource.data.formatVersion)
            && record.mutationIds is list
            && record.mutationIds.size() <= 50
            && (record.body == null || isValidBody(record.body));
        }

        allow read: if isOwner(userId);
        allow create, update: if isSubscribedOwner(userId) && isValidRecord(request.resource.data);
      }

      // Weather sets and trace chunks are immutable.
      match /attachments/{attachmentId} {
        allow read: if isOwner(userId);
        allow create: if isSubscribedOwner(userId) && hasExactKeys(['body']) && isValidBody(request.resource.data.body);
      }
    }

    // Only the server writes these, and an admin has no client access beyond an owner's.
    match /subscriptions/{userId} {
      allow read: if isOwner(userId);
    }

    match /roles/{userId} {
      allow read: if isOwner(userId);
    }

    match /orders/{reference} {
      allow read: if isOwner(resource.data.userId);
    }

    // Everything else, including signInCodes, portalTokens and rateLimits, is denied by default.
  }
}
