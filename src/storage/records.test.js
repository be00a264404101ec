import * as v from 'valibot';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { createAccountStorage } from './createAccountStorage';
import { parseRecord, readAccountRecord } from './records';

const schema = v.object({ schemaVersion: v.literal(1), name: v.string() });

test.each([
  ['an absent value', null, 'missing'],
  ['a later schema version', { schemaVersion: 2 }, 'newerVersion'],
  ['a field of the wrong type', { schemaVersion: 1, name: 5 }, 'unreadable'],
  ['truncated JSON text', '{"schemaVers', 'unreadable'],
])('%s is refused with its cause', (_, value, errorCode) => {
  expect(parseRecord(value, schema)).toEqual({ errorCode });
});

test('an unreadable account record is kept under another key', async () => {
  const storage = createAccountStorage({
    keyValueStore: createFakeKeyValueStore(),
    accountId: 'first',
  });
  await storage.save({ tags: { name: 5 } });
  await readAccountRecord(storage, 'tags', schema);
  expect(await storage.read('unreadable/tags')).toEqual({ name: 5 });
});
