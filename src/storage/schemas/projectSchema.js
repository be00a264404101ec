import * as v from 'valibot';
import {
  MAX_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_ROOM_COUNT,
} from '../../constants/limits';
import { MAX_VALID_DAY_COUNT } from '../../domain/report/quoteDetails';
import {
  allowNull,
  countField,
  dateField,
  idField,
  positiveField,
  schemaVersionField,
} from './fields';
import { estimatePricingFields } from './pricingSchema';
import { productSchema } from './productSchema';
import { doorSchema, outlineDraftSchema, roomSchema } from './roomSchema';
import { stairsSchema } from './stairsSchema';

const planSchema = v.looseObject({
  levels: v.pipe(
    v.array(v.looseObject({ id: idField, name: v.string() })),
    v.minLength(1),
  ),
  rooms: v.pipe(v.array(roomSchema), v.maxLength(MAX_ROOM_COUNT)),
  doors: v.array(doorSchema),
  stairs: v.array(stairsSchema),
  products: v.array(productSchema),
  firstCutKey: allowNull(v.string()),
  wallThicknessMm: v.optional(positiveField),
});

/** Unlike a floor, a band has no bare state to fall back to. */
function hasEveryBandProduct({ rooms, products }) {
  const productIds = new Set(products.map(product => product.id));
  return rooms.every(room =>
    room.walls.every(wall =>
      wall.wallStack.every(band => productIds.has(band.productId)),
    ),
  );
}

const photoSchema = v.looseObject({
  id: idField,
  path: v.string(),
  takenAt: dateField,
  savedToLibrary: v.boolean(),
  caption: allowNull(v.string()),
  roomId: allowNull(idField),
  isInReport: v.boolean(),
});

const snapshotSchema = v.looseObject({
  id: idField,
  path: v.string(),
  createdAt: dateField,
});

const quoteSchema = v.object({
  number: allowNull(v.string()),
  issuedAt: allowNull(dateField),
  validDayCount: v.pipe(countField, v.maxValue(MAX_VALID_DAY_COUNT)),
});

export const projectSchema = v.looseObject({
  schemaVersion: schemaVersionField,
  id: idField,
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_NAME_LENGTH)),
  customerName: allowNull(v.string()),
  siteAddress: allowNull(v.string()),
  phone: allowNull(v.string()),
  notes: allowNull(v.string()),
  tagIds: v.array(idField),
  createdAt: dateField,
  updatedAt: dateField,
  plan: v.pipe(planSchema, v.check(hasEveryBandProduct)),
  outlineDraft: allowNull(outlineDraftSchema),
  photos: v.pipe(v.array(photoSchema), v.maxLength(MAX_PHOTO_COUNT)),
  snapshots: v.array(snapshotSchema),
  pricing: v.looseObject({
    ...estimatePricingFields,
    quote: v.nullish(quoteSchema),
  }),
});
