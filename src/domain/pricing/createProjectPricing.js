export const ACCESSORY_KINDS = [
  'underlay',
  'tackStrip',
  'seamTape',
  'baseboard',
  'transitions',
];

/** Creates `project.pricing` with every accessory switched off. */
export function createProjectPricing({ currency, taxPct }) {
  return {
    currency,
    taxPct,
    accessories: Object.fromEntries(
      ACCESSORY_KINDS.map(kind => [kind, { isEnabled: false, price: null }]),
    ),
    lines: [],
    discount: null,
  };
}
