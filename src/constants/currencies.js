/** The currencies offered in Settings, with the regions that default to each. */
export const CURRENCIES = [
  { code: 'USD', name: 'US dollar', regions: ['US', 'PR'] },
  { code: 'CAD', name: 'Canadian dollar', regions: ['CA'] },
  {
    code: 'EUR',
    name: 'Euro',
    regions:
      'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(
        ' ',
      ),
  },
  { code: 'GBP', name: 'Pound sterling', regions: ['GB'] },
  { code: 'AUD', name: 'Australian dollar', regions: ['AU'] },
  { code: 'NZD', name: 'New Zealand dollar', regions: ['NZ'] },
  { code: 'CHF', name: 'Swiss franc', regions: ['CH', 'LI'] },
  { code: 'AED', name: 'UAE dirham', regions: ['AE'] },
  { code: 'BRL', name: 'Brazilian real', regions: ['BR'] },
  { code: 'CZK', name: 'Czech koruna', regions: ['CZ'] },
  { code: 'DKK', name: 'Danish krone', regions: ['DK'] },
  { code: 'INR', name: 'Indian rupee', regions: ['IN'] },
  { code: 'JPY', name: 'Japanese yen', regions: ['JP'] },
  { code: 'MXN', name: 'Mexican peso', regions: ['MX'] },
  { code: 'NOK', name: 'Norwegian krone', regions: ['NO'] },
  { code: 'PLN', name: 'Polish złoty', regions: ['PL'] },
  { code: 'SEK', name: 'Swedish krona', regions: ['SE'] },
  { code: 'SGD', name: 'Singapore dollar', regions: ['SG'] },
  { code: 'ZAR', name: 'South African rand', regions: ['ZA'] },
];
