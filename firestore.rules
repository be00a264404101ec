rules_version = '2';

// Anything that no rule below allows is denied, which includes `receipts` and
// listing any collection.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Rules have no loops, so each of the eight toolbar indexes is checked.
    function isToolIdAt(toolbar, index) {
      return toolbar.size() <= index
        || (toolbar[index] is string && toolbar[index].matches('[A-Za-z0-9_-]{1,32}'));
    }

    function isToolbar(toolbar) {
      return toolbar is list
        && toolbar.size() <= 8
        && toolbar.toSet().size() == toolbar.size()
        && isToolIdAt(toolbar, 0) && isToolIdAt(toolbar, 1)
        && isToolIdAt(toolbar, 2) && isToolIdAt(toolbar, 3)
        && isToolIdAt(toolbar, 4) && isToolIdAt(toolbar, 5)
        && isToolIdAt(toolbar, 6) && isToolIdAt(toolbar, 7);
    }

    function isPercentage(value) {
      return value is number && value >= 0 && value <= 100;
    }

    // Every field is optional, because the app uploads only changed settings.
    function isSettings(data) {
      return data.keys().hasOnly(['units', 'defaultWastePct', 'photoAutosave', 'toolbar'])
        && (!('units' in data) || data.units in ['imperial', 'metric'])
        && (!('defaultWastePct' in data) || isPercentage(data.defaultWastePct))
        && (!('photoAutosave' in data) || data.photoAutosave is bool)
        && (!('toolbar' in data) || isToolbar(data.toolbar));
    }

    match /users/{uid} {
      allow get, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isSettings(request.resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
