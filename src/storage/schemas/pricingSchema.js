import * as v from 'valibot';

import { ACCESSORY_KINDS } from '../../domain/pricing/createProjectPricing';
import { allowNull, countField, idField, sizeField } from './fields';

const AREA_UNITS = ['ft2', 'yd2', 'm2'];
const LENGTH_UNITS = ['ft', 'm'];
const ACCESSORY_UNITS = { underlay: AREA_UNITS, transitions: ['piece'] };

const currencyField = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const percentField = v.pipe(sizeField, v.maxValue(100));
const createPriceField = units =>
  allowNull(v.object({ amountMinor: countField, unit: v.picklist(units) }));

export const productPricingSchema = v.looseObject({
  currency: currencyField,
  material: createPriceField([...AREA_UNITS, ...LENGTH_UNITS, 'box']),
  labor: createPriceField(AREA_UNITS),
  stepLaborMinor: allowNull(countField),
  underlayerMinor: allowNull(countField),
});

/** The fields of `project.pricing` that the estimate reads. */
export const estimatePricingFields = {
  currency: currencyField,
  taxPct: percentField,
  accessories: v.object(
    Object.fromEntries(
      ACCESSORY_KINDS.map(kind => [
        kind,
        v.object({
          isEnabled: v.boolean(),
          price: createPriceField(ACCESSORY_UNITS[kind] ?? LENGTH_UNITS),
        }),
      ]),
    ),
  ),
  lines: v.array(
    v.looseObject({
      id: idField,
      label: v.string(),
      quantity: sizeField,
      unitPriceMinor: allowNull(countField),
    }),
  ),
  discount: allowNull(
    v.variant('kind', [
      v.object({ kind: v.literal('percent'), valuePct: percentField }),
      v.object({ kind: v.literal('amount'), amountMinor: countField }),
    ]),
  ),
};
