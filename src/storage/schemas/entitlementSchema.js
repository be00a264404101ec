import * as v from 'valibot';
import { allowNull, dateField, numberField } from './fields';

export const entitlementSchema = v.object({
  proActive: v.boolean(),
  proExpiresAt: allowNull(dateField),
  trustedTimeMs: numberField,
  deviceTimeMs: numberField,
});
