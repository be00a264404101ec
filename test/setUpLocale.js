// Money is formatted in the default locale, which differs between computers.
const { NumberFormat } = Intl;

Intl.NumberFormat = function createNumberFormat(locale = 'en-US', options) {
  return new NumberFormat(locale, options);
};
