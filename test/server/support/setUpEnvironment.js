// Points the Admin SDK at the emulators before any test file loads it.
import { emulators } from '../../../firebase.dev.json';

const toAddress = ({ host, port }) => `${host}:${port}`;

Object.assign(process.env, {
  GCLOUD_PROJECT: 'demo-seamline',
  FIREBASE_AUTH_EMULATOR_HOST: toAddress(emulators.auth),
  FIRESTORE_EMULATOR_HOST: toAddress(emulators.firestore),
  METADATA_SERVER_DETECTION: 'none',
});
