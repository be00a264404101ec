import { SCHEMA_VERSION } from '../../constants/storage';
import { createId } from '../../utils/createId';
import { createProjectPricing } from '../pricing/createProjectPricing';

export function createEmptyPlan() {
  return {
    levels: [{ id: createId(), name: 'Ground floor' }],
    rooms: [],
    doors: [],
    stairs: [],
    products: [],
    firstCutKey: null,
  };
}

/** The currency and tax rate are copied, so later settings leave a quote alone. */
export function createProject(details, { currency, taxPct }) {
  const createdAt = new Date().toISOString();
  return {
    schemaVersion: SCHEMA_VERSION,
    id: createId(),
    customerName: null,
    siteAddress: null,
    phone: null,
    notes: null,
    tagIds: [],
    createdAt,
    updatedAt: createdAt,
    plan: createEmptyPlan(),
    outlineDraft: null,
    photos: [],
    snapshots: [],
    pricing: createProjectPricing({ currency, taxPct }),
    ...details,
  };
}
