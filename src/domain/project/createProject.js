import { SCHEMA_VERSION } from '../../constants/storage';
import { createId } from '../../utils/createId';
import { DEFAULT_WALL_THICKNESS_MM } from '../plan/wallThickness';
import { createProjectPricing } from '../pricing/createProjectPricing';

export function createEmptyPlan(units = 'metric') {
  return {
    levels: [{ id: createId(), name: 'Ground floor' }],
    rooms: [],
    doors: [],
    stairs: [],
    products: [],
    firstCutKey: null,
    wallThicknessMm: DEFAULT_WALL_THICKNESS_MM[units],
  };
}

/** The currency and tax rate are copied, so later settings leave a quote alone. */
export function createProject(details, { currency, taxPct, units }) {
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
    plan: createEmptyPlan(units),
    outlineDraft: null,
    photos: [],
    snapshots: [],
    pricing: createProjectPricing({ currency, taxPct }),
    ...details,
  };
}
