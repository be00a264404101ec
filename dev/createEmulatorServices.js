import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { emulators } from '../firebase.dev.json';
import { createAuth } from '../src/services/auth';
import { createBackend } from '../src/services/backend';
import { createFirebaseClient } from '../src/services/firebaseClient';
import { createFakeBilling } from './billing.fake';
import { createFakeCrashReporter } from './crashReporter.fake';

/**
 * Returns the account services of a dev entry: the real Firebase adapters on
 * the emulators, the fake store and the fake crash reporter.
 */
export function createEmulatorServices({ persistence }) {
  const { host } = emulators.auth;
  const client = createFirebaseClient({
    options: { projectId: 'demo-seamline', apiKey: 'emulator' },
    persistence,
  });
  connectAuthEmulator(client.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(client.functions, host, emulators.functions.port);

  const auth = createAuth(client);
  const backend = createBackend(client);
  return {
    auth,
    backend,
    billing: createFakeBilling({ auth, backend }),
    crashReporter: createFakeCrashReporter(),
  };
}
