const DEFAULT_VALID_DAY_COUNT = 30;
export const MAX_VALID_DAY_COUNT = 365;
const ID_SUFFIX_LENGTH = 4;

/** Returns the year and month of creation, then the end of the id: `2703-4F2A`. */
function createQuoteNumber({ id, createdAt }) {
  const yearAndMonth = createdAt.slice(2, 7).replace('-', '');
  const suffix = id.replace(/[^a-z\d]/gi, '').slice(-ID_SUFFIX_LENGTH);
  return `${yearAndMonth}-${suffix.toUpperCase()}`;
}

/** A quote is dated `now` until it is first shared, which fixes its date. */
export function getQuoteDetails(project, now) {
  const { quote } = project.pricing;
  const date = quote?.issuedAt ? new Date(quote.issuedAt) : now;
  const validDayCount = quote?.validDayCount ?? DEFAULT_VALID_DAY_COUNT;
  const validUntil = new Date(date);
  validUntil.setDate(date.getDate() + validDayCount);
  validUntil.setHours(23, 59, 59, 999);
  return {
    number: quote?.number ?? createQuoteNumber(project),
    isIssued: Boolean(quote?.issuedAt),
    date,
    validDayCount,
    validUntil,
    isExpired: validUntil < now,
  };
}

/** `changes` holds any of `number`, `issuedAt` and `validDayCount`. */
export function updateQuote(project, changes) {
  const quote = {
    number: null,
    issuedAt: null,
    validDayCount: DEFAULT_VALID_DAY_COUNT,
    ...project.pricing.quote,
    ...changes,
  };
  return { ...project, pricing: { ...project.pricing, quote } };
}

export function formatReportDate(date, locale) {
  return date.toLocaleDateString(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
