rules_version = '2';

// Packs are downloaded only through the signed URLs that the `packs` function issues.
service firebase.storage {
  match /b/{bucket}/o {
    match /{allPaths=**} {
      allow read, write: if false;
    }
  }
}
