import { createAuth } from './auth';
import { createAuthPersistence } from './authPersistence';
import { createBackend } from './backend';
import { createBilling } from './billing';
import { createFirebaseClient } from './firebaseClient';

/** Returns the release services for the Firebase project in `firebaseOptions`. */
export function createAccountServices(firebaseOptions) {
  const client = createFirebaseClient({
    options: firebaseOptions,
    persistence: createAuthPersistence(),
  });
  const backend = createBackend(client);
  return {
    auth: createAuth(client),
    backend,
    billing: createBilling({ backend }),
  };
}
