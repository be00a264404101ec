import * as v from 'valibot';
import { MAX_STEP_COUNT } from '../../constants/limits';
import {
  allowNull,
  countField,
  idField,
  numberField,
  pointField,
  positiveField,
  sizeField,
} from './fields';

export const stairsSchema = v.looseObject({
  id: idField,
  levelId: idField,
  name: v.string(),
  position: pointField,
  angleRad: numberField,
  kind: v.picklist(['straight', 'landing']),
  steps: v.pipe(countField, v.minValue(1), v.maxValue(MAX_STEP_COUNT)),
  treadMm: positiveField,
  riserMm: positiveField,
  nosingMm: sizeField,
  widthMm: positiveField,
  landingLengthMm: allowNull(positiveField),
  landingWidthMm: allowNull(positiveField),
  winderCount: countField,
  openSideCount: countField,
  productId: allowNull(idField),
});
