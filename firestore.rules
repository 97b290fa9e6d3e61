rules_version = '2';

// Whatever is not matched here is closed to clients: users/{uid} itself, where a server would keep
// a role or a plan, and the Withings collections.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null
          && request.auth.uid == uid
          && request.auth.token.firebase.sign_in_provider != 'anonymous';
      }

      function hasFields(data, names) {
        return data.keys().hasAll(names) && data.keys().hasOnly(names);
      }

      function isText(value, maxLength) {
        return value is string && value.size() <= maxLength;
      }

      function isIntBetween(value, minimum, maximum) {
        return value is int && value >= minimum && value <= maximum;
      }

      function isSamplePart(value) {
        return isText(value, 700000);
      }

      function getKeyPath() {
        return /databases/$(database)/documents/users/$(uid)/settings/backupKey;
      }

      function hasCurrentKey(data) {
        return exists(getKeyPath()) && data.get('keyId', null) == get(getKeyPath()).data.keyId;
      }

      function getStoredRevision() {
        return resource != null && resource.data.get('revision', null) is int
          ? resource.data.revision
          : 0;
      }

      // The revision rises by one, so a phone cannot replace a document that it has not read.
      function isNextRevision(data, otherNames) {
        return hasFields(data, ['formatVersion', 'keyId', 'revision', 'updatedAt'].concat(otherNames))
          && data.formatVersion == 1
          && isText(data.keyId, 32)
          && data.revision is int
          && data.revision == getStoredRevision() + 1
          && data.updatedAt is int;
      }

      function isEnvelope(data, otherNames) {
        return isNextRevision(data, ['payload'].concat(otherNames))
          && isText(data.payload, 300000)
          && hasCurrentKey(data);
      }

      function isRecording(data) {
        return isEnvelope(data, ['deletedAt', 'samples', 'chunkCount'])
          && (data.deletedAt == null || data.deletedAt is int)
          && (data.samples == null || isSamplePart(data.samples))
          && isIntBetween(data.chunkCount, 0, 9);
      }

      function isPasswordWrap(wrap) {
        return wrap is map
          && hasFields(wrap, ['N', 'r', 'p', 'salt', 'wrappedKey'])
          && isIntBetween(wrap.N, 16384, 131072)
          && isIntBetween(wrap.r, 8, 8)
          && isIntBetween(wrap.p, 1, 4)
          && isText(wrap.salt, 24)
          && isText(wrap.wrappedKey, 80);
      }

      function isKeyDocument(data) {
        return isNextRevision(data, ['passwordWrap', 'recoveryWrap'])
          && isPasswordWrap(data.passwordWrap)
          && (data.recoveryWrap == null || isText(data.recoveryWrap, 80));
      }

      // A document can be deleted only after its key has been deleted or replaced.
      function isObsolete() {
        return resource == null || !hasCurrentKey(resource.data);
      }

      match /settings/backupKey {
        allow get, delete: if isOwner();
        allow create, update: if isOwner() && isKeyDocument(request.resource.data);
      }

      match /settings/{settingsId} {
        function isOwnSettings() {
          return isOwner() && settingsId in ['profile', 'thresholds'];
        }

        allow get: if isOwnSettings();
        allow create, update: if isOwnSettings() && isEnvelope(request.resource.data, []);
        allow delete: if isOwnSettings() && isObsolete();
      }

      match /recordings/{recordingId} {
        function hasRecordingId() {
          return recordingId.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
        }

        function getChunkCountAfterWrite() {
          return getAfter(/databases/$(database)/documents/users/$(uid)/recordings/$(recordingId))
            .data.chunkCount;
        }

        allow read: if isOwner();
        allow create, update: if isOwner() && hasRecordingId() && isRecording(request.resource.data);
        allow delete: if isOwner() && isObsolete();

        // A chunk must be counted by its recording, which is how "Delete cloud data" finds it.
        match /chunks/{partIndex} {
          allow get, delete: if isOwner();
          allow create, update: if isOwner()
            && partIndex.matches('[1-9]')
            && int(partIndex) <= getChunkCountAfterWrite()
            && hasFields(request.resource.data, ['samples'])
            && isSamplePart(request.resource.data.samples);
        }
      }
    }
  }
}
