import { assertReleaseConfig } from './assertReleaseConfig';

const firebase = { apiKey: 'key', projectId: 'project', appId: 'app' };

test('accepts a complete config', () => {
  const config = { firebase, sentry: { dsn: 'dsn' } };
  expect(() => assertReleaseConfig(config)).not.toThrow();
});

test('names every empty or absent setting', () => {
  const config = { firebase: { ...firebase, apiKey: '' } };
  expect(() => assertReleaseConfig(config)).toThrow(
    'release.config.json has no value for firebase.apiKey, sentry.dsn.',
  );
});
