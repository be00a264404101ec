import { createDefaultSettings } from './createDefaultSettings';

test.each([
  ['en-US', 'imperial'],
  ['es-US-u-ca-gregory', 'imperial'],
  ['en-GB', 'metric'],
  ['zh-Hans-SG', 'metric'],
  ['de', 'metric'],
])('a phone set to %s starts with %s units', (locale, units) => {
  expect(createDefaultSettings(locale).units).toBe(units);
});

test.each([
  ['de-CH', 'CHF'],
  ['fr-FR', 'EUR'],
  ['en-US', 'USD'],
])('a phone set to %s starts with %s', (locale, currency) => {
  expect(createDefaultSettings(locale).currency).toBe(currency);
});
