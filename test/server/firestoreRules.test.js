import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const createToolIds = count =>
  Array.from({ length: count }, (_, index) => `tool${index}`);

let environment;
let owner;
let otherUser;
let signedOutUser;

beforeAll(async () => {
  // The SDK logs each refused write as a warning.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // Its own project, so that clearing it leaves the dev data alone.
    projectId: 'demo-seamline-rules',
    firestore: {
      rules: readFileSync(require.resolve('../../firestore.rules'), 'utf8'),
    },
  });
  owner = environment.authenticatedContext('owner').firestore();
  otherUser = environment.authenticatedContext('other').firestore();
  signedOutUser = environment.unauthenticatedContext().firestore();
});

beforeEach(async () => {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async context => {
    const server = context.firestore();
    await server.doc('users/owner').set({ units: 'metric' });
    await server.doc('entitlements/owner').set({ proActive: false });
    await server.doc('receipts/receipt').set({ accountId: 'owner' });
  });
});

afterAll(() => environment.cleanup());

const writeSettings = (firestore, changes) =>
  firestore.doc('users/owner').set(changes, { merge: true });

describe('users', () => {
  test.each([
    { units: 'imperial' },
    { defaultWastePct: 0 },
    { defaultWastePct: 12.5 },
    { defaultWastePct: 100 },
    { photoAutosave: true },
    { toolbar: [] },
    { toolbar: createToolIds(8) },
  ])('the owner can write %j', changes =>
    assertSucceeds(writeSettings(owner, changes)),
  );

  test('an owner can create the document', () =>
    assertSucceeds(otherUser.doc('users/other').set({ units: 'metric' })));

  test('the owner can read the document', () =>
    assertSucceeds(owner.doc('users/owner').get()));

  test('the owner can delete the document', () =>
    assertSucceeds(owner.doc('users/owner').delete()));

  test.each([
    { units: 'cubits' },
    { units: 1 },
    { defaultWastePct: '10' },
    { defaultWastePct: -1 },
    { defaultWastePct: 101 },
    { photoAutosave: 'yes' },
    { toolbar: 'draw' },
    { toolbar: createToolIds(9) },
    { toolbar: [...createToolIds(7), 8] },
    { toolbar: ['draw', 'draw'] },
    { toolbar: ['a'.repeat(33)] },
    { nickname: 'unknown field' },
    { proActive: true },
    { proExpiresAt: '2099-01-01T00:00:00.000Z' },
    { role: 'admin' },
  ])('the owner cannot write %j', changes =>
    assertFails(writeSettings(owner, changes)),
  );

  test('an owner cannot create the document with proActive', () =>
    assertFails(otherUser.doc('users/other').set({ proActive: true })));
});

describe('entitlements', () => {
  test('the owner can read the document', () =>
    assertSucceeds(owner.doc('entitlements/owner').get()));

  test('an owner cannot create the document', () =>
    assertFails(otherUser.doc('entitlements/other').set({ proActive: true })));
});

describe('is refused', () => {
  const OPERATIONS = {
    get: document => document.get(),
    update: document => document.update({ units: 'metric' }),
    set: document => document.set({ units: 'metric' }),
    delete: document => document.delete(),
  };
  const combine = (paths, operations = Object.keys(OPERATIONS)) =>
    paths.flatMap(path => operations.map(operation => [operation, path]));
  const ALL_PATHS = ['users/owner', 'entitlements/owner', 'receipts/receipt'];

  test.each(combine(ALL_PATHS))('another user: %s %s', (operation, path) =>
    assertFails(OPERATIONS[operation](otherUser.doc(path))),
  );

  test.each(combine(ALL_PATHS))('signed out: %s %s', (operation, path) =>
    assertFails(OPERATIONS[operation](signedOutUser.doc(path))),
  );

  test.each([
    ...combine(['entitlements/owner'], ['update', 'set', 'delete']),
    ...combine(['receipts/receipt']),
    ...combine(
      ['receipts/new', 'projects/owner', 'users/owner/projects/project'],
      ['get', 'set'],
    ),
  ])('the owner: %s %s', (operation, path) =>
    assertFails(OPERATIONS[operation](owner.doc(path))),
  );

  test.each(['users', 'entitlements', 'receipts'])('listing %s', name =>
    assertFails(owner.collection(name).get()),
  );
});
