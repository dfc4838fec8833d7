rules_version = '2';

// Whatever is not allowed here is denied. The server's Admin SDK is not bound by these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function record(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // A token outlives its account by up to an hour, so membership is the user document.
    function isMember() {
      return request.auth != null && exists(record('users', request.auth.uid))
        && get(record('users', request.auth.uid)).data.deletingSince == null;
    }

    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId && isMember();
    }

    function isStaffOf(venueId) {
      return request.auth != null && get(record('users', request.auth.uid)).data.staffVenueId == venueId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      function validPreferences(user) {
        return user.textScale in ['L', 'XL']
          && user.language in ['ko', 'en']
          && user.searchable is bool
          && user.notify.keys().hasOnly(['bookings', 'reminders', 'together'])
          && user.notify.bookings is bool
          && user.notify.reminders is bool
          && user.notify.together is bool;
      }

      // Readable before it exists: its absence is how the app knows to ask for a nickname.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow update: if request.auth != null && request.auth.uid == userId
        && changesOnly(['textScale', 'language', 'searchable', 'notify'])
        && validPreferences(request.resource.data);
    }

    match /venues/{id} {
      allow read: if isMember();
    }

    match /bays/{id} {
      allow read: if isMember();
    }

    match /schedules/{id} {
      allow read: if isMember();
    }

    match /bookings/{id} {
      allow read: if isMe(resource.data.userId)
        || (isMember() && request.auth.uid in resource.data.memberIds)
        || isStaffOf(resource.data.venueId);
    }

    match /bookingContacts/{id} {
      allow read: if isStaffOf(resource.data.venueId);
    }

    match /pointEntries/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /coupons/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /passProducts/{id} {
      allow read: if isMember();
    }

    match /passes/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /passUses/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /passReceipts/{id} {
      allow read: if isMe(resource.data.userId) || isStaffOf(resource.data.venueId);
    }

    match /payments/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /notices/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /invitations/{id} {
      allow read: if isMe(resource.data.toUserId) || isMe(resource.data.fromUserId);
    }

    match /joinPosts/{id} {
      allow read: if isMember();
    }

    match /joins/{id} {
      allow read: if isMember() && request.auth.uid in resource.data.memberIds;
    }

    match /joinRequests/{id} {
      allow read: if isMe(resource.data.userId) || isMe(resource.data.hostId);
    }

    match /messages/{id} {
      function joinOf(message) {
        return get(record('joins', message.joinId)).data;
      }

      // `storedAt` orders the chat. `sentAt` is only shown, and is earlier when the sender was offline.
      function validMessage(message, join) {
        return message.keys().hasOnly(['id', 'joinId', 'senderId', 'text', 'sentAt', 'storedAt'])
          && message.id == id && id.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
          && message.joinId == join.id
          && message.senderId in join.memberIds
          && message.text is string && message.text.trim().size() > 0 && message.text.size() <= 500
          && message.storedAt == request.time
          && request.time.toMillis() < join.chatUntil
          && message.sentAt is int && message.sentAt < join.chatUntil
          && message.sentAt > (request.time - duration.value(1, 'd')).toMillis();
      }

      allow read: if isMember() && request.auth.uid in joinOf(resource.data).memberIds;
      allow create: if isMe(request.resource.data.senderId)
        && validMessage(request.resource.data, joinOf(request.resource.data));
    }

    match /rounds/{id} {
      function isOptionalText(value, most) {
        return value == null || (value is string && value.size() <= most);
      }

      function eightFrom(s, i) {
        return s[i] + s[i + 1] + s[i + 2] + s[i + 3] + s[i + 4] + s[i + 5] + s[i + 6] + s[i + 7];
      }

      // Rules have no loops.
      function sumOf(s) {
        return eightFrom(s, 0)
          + (s.size() > 8 ? eightFrom(s, 8) : 0)
          + (s.size() > 16 ? s[16] + s[17] : 0)
          + (s.size() > 18 ? eightFrom(s, 18) + eightFrom(s, 26) + s[34] + s[35] : 0);
      }

      function validRound(round) {
        return round.keys().hasOnly(['id', 'userId', 'bookingId', 'venueId', 'venueName', 'playedAt', 'holes',
            'pars', 'strokes', 'total', 'createdAt', 'updatedAt'])
          && round.id == id
          && isMe(round.userId)
          && isOptionalText(round.bookingId, 128)
          && isOptionalText(round.venueId, 128)
          && isOptionalText(round.venueName, 200)
          && round.playedAt.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && round.holes in [8, 16, 18, 36]
          && round.pars is list && round.pars.size() == round.holes && round.pars.hasOnly([3, 4, 5])
          && round.strokes is list && round.strokes.size() == round.holes
          && round.strokes.hasOnly([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15])
          && round.total is int && round.total == sumOf(round.strokes)
          && round.createdAt is int
          && round.updatedAt is int;
      }

      allow read: if isMe(resource.data.userId);
      allow create: if validRound(request.resource.data);
      allow update: if isMe(resource.data.userId) && validRound(request.resource.data);
      // A queued deletion may be sent twice, or for a round that never arrived.
      allow delete: if resource == null ? isMember() : isMe(resource.data.userId);
    }
  }
}
