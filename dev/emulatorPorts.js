/** The ports of firebase.dev.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
