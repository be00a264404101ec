import * as v from 'valibot';
import { MAX_WASTE_PCT } from '../../constants/limits';
import { allowNull, dateField, schemaVersionField, sizeField } from './fields';
import { estimatePricingFields } from './pricingSchema';

const optionalText = allowNull(v.string());

export const settingsSchema = v.object({
  schemaVersion: schemaVersionField,
  units: v.picklist(['imperial', 'metric']),
  defaultWastePct: v.pipe(sizeField, v.maxValue(MAX_WASTE_PCT)),
  photoAutosave: v.boolean(),
  toolbar: v.array(v.string()),
  isGridVisible: v.boolean(),
  areSeamsVisible: v.boolean(),
  // A new project copies these two, so they share its rules.
  currency: estimatePricingFields.currency,
  taxPct: estimatePricingFields.taxPct,
  paperSize: v.picklist(['letter', 'a4']),
  business: v.looseObject({
    name: optionalText,
    phone: optionalText,
    email: optionalText,
    address: optionalText,
    terms: optionalText,
    logoPath: optionalText,
  }),
  lastBackupAt: allowNull(dateField),
  meter: allowNull(v.looseObject({ deviceId: v.string(), name: v.string() })),
  isContinuousMeasuring: v.optional(v.boolean(), false),
  pendingSyncFields: v.array(v.string()),
});
