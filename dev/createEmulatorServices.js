import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createAuth } from '../src/services/auth';
import { createBackend } from '../src/services/backend';
import { createFirebaseClient } from '../src/services/firebaseClient';
import { createFakeBilling } from './billing.fake';
import { createFakeCrashReporter } from './crashReporter.fake';

/**
 * Returns the account services of a dev entry: the real Firebase adapters on
 * the emulators at `host` and `ports.{auth,firestore,functions}`, the fake
 * store and the fake crash reporter.
 */
export function createEmulatorServices({ host, ports, persistence }) {
  const client = createFirebaseClient({
    options: { projectId: 'demo-seamline', apiKey: 'emulator' },
    persistence,
  });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);

  const auth = createAuth(client);
  const backend = createBackend(client);
  return {
    auth,
    backend,
    billing: createFakeBilling({ auth, backend }),
    crashReporter: createFakeCrashReporter(),
  };
}
