import { getQuoteDetails, updateQuote } from './quoteDetails';

const PROJECT = {
  id: '0b7c1d52-aaaa-4bbb-8ccc-1234567e4f2a',
  createdAt: '2027-03-05T12:00:00.000Z',
  pricing: {},
};
const ISSUE_DATE = new Date(2027, 2, 10, 9);
const issuedProject = updateQuote(PROJECT, {
  issuedAt: ISSUE_DATE.toISOString(),
});

test('the default number is the month of creation and the end of the id', () => {
  expect(getQuoteDetails(PROJECT, ISSUE_DATE).number).toBe('2703-4F2A');
});

test('an unshared quote is valid for 30 days from now', () => {
  const { validUntil } = getQuoteDetails(PROJECT, ISSUE_DATE);
  expect(validUntil.toDateString()).toBe('Fri Apr 09 2027');
});

test('an issued quote keeps its date', () => {
  const { date } = getQuoteDetails(issuedProject, new Date(2027, 5, 1));
  expect(date).toEqual(ISSUE_DATE);
});

test.each([
  [new Date(2027, 3, 9, 23), false],
  [new Date(2027, 3, 10, 0), true],
])('at %s isExpired is %s', (now, isExpired) => {
  expect(getQuoteDetails(issuedProject, now).isExpired).toBe(isExpired);
});
