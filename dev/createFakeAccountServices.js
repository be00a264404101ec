import { createFakeAuth } from './auth.fake';
import { createFakeBackend } from './backend.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeCrashReporter } from './crashReporter.fake';

/** In-memory counterparts of the services of `createEmulatorServices`. */
export function createFakeAccountServices({ account } = {}) {
  const auth = createFakeAuth({ account });
  const backend = createFakeBackend({ auth });
  return {
    auth,
    backend,
    billing: createFakeBilling({ auth, backend }),
    crashReporter: createFakeCrashReporter(),
  };
}
