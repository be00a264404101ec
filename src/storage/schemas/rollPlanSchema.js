import * as v from 'valibot';
import { sumLengths } from '../../domain/rollPlan/cuts';
import { EPSILON_MM } from '../../domain/rollPlan/rollRules';
import {
  allowNull,
  countField,
  idField,
  numberField,
  positiveField,
  schemaVersionField,
  sizeField,
} from './fields';

export const productRollOptionsSchema = v.partial(
  v.looseObject({
    planningMethod: v.picklist(['standard', 'leastWaste']),
    maxCrossSeamCount: v.picklist([0, 1, 2]),
    trimMm: sizeField,
    pileAngleRad: allowNull(numberField),
    maxRollLengthMm: allowNull(positiveField),
  }),
);

export const roomRollOptionsSchema = v.partial(
  v.looseObject({
    pileAngleRad: allowNull(numberField),
    seam: allowNull(
      v.looseObject({ pileAngleRad: numberField, offsetMm: numberField }),
    ),
    hasExtraFill: v.boolean(),
  }),
);

const pieceFields = {
  stripIndex: countField,
  partIndex: countField,
  lengthMm: positiveField,
  widthMm: positiveField,
  patternLeadMm: sizeField,
  rollAlongMm: numberField,
  rollAcrossMm: numberField,
};

const pieceSchema = v.union([
  v.object({
    ...pieceFields,
    roomId: idField,
    pileAngleRad: numberField,
    floorAlongMm: numberField,
    floorAcrossMm: numberField,
    coveredBounds: v.object({
      minAlongMm: numberField,
      maxAlongMm: numberField,
      minAcrossMm: numberField,
      maxAcrossMm: numberField,
    }),
  }),
  v.object({ ...pieceFields, stairsId: idField, kind: v.string() }),
]);

const searchResultFieldsSchema = v.object({
  schemaVersion: schemaVersionField,
  inputHash: v.string(),
  totalLengthMm: positiveField,
  cuts: v.pipe(
    v.array(
      v.object({
        id: v.string(),
        lengthMm: positiveField,
        widthMm: positiveField,
        pieces: v.pipe(v.array(pieceSchema), v.nonEmpty()),
      }),
    ),
    v.nonEmpty(),
  ),
});

export const searchResultSchema = v.pipe(
  searchResultFieldsSchema,
  v.check(
    ({ cuts, totalLengthMm }) =>
      Math.abs(sumLengths(cuts) - totalLengthMm) < EPSILON_MM,
  ),
);
