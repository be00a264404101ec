import { CURRENCIES } from '../../constants/currencies';
import { SCHEMA_VERSION } from '../../constants/storage';
import { DEFAULT_TOOLBAR } from '../../constants/toolbar';

// Canada is metric by law, but its flooring trade measures in feet.
const IMPERIAL_REGIONS = ['US', 'PR', 'CA', 'LR', 'MM'];
const LETTER_PAPER_REGIONS = ['US', 'PR', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** `locale` is a BCP 47 tag such as 'en-US' or 'zh-Hans-SG'. */
export function createDefaultSettings(locale) {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  const currency =
    CURRENCIES.find(({ regions }) => regions.includes(region)) ?? CURRENCIES[0];
  return {
    schemaVersion: SCHEMA_VERSION,
    units: IMPERIAL_REGIONS.includes(region) ? 'imperial' : 'metric',
    defaultWastePct: 10,
    photoAutosave: false,
    toolbar: DEFAULT_TOOLBAR,
    isGridVisible: false,
    areSeamsVisible: true,
    currency: currency.code,
    taxPct: 0,
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? 'letter' : 'a4',
    business: {
      name: null,
      phone: null,
      email: null,
      address: null,
      terms: null,
      logoPath: null,
    },
    lastBackupAt: null,
    meter: null,
    isContinuousMeasuring: false,
    pendingSyncFields: [],
  };
}
