import * as v from 'valibot';
import { allowNull, idField, positiveField, sizeField } from './fields';

export const productSchema = v.looseObject({
  id: idField,
  name: v.string(),
  type: v.picklist(['carpet', 'vinyl', 'tile', 'wood', 'laminate']),
  color: v.pipe(v.string(), v.hexColor()),
  rollWidthMm: allowNull(positiveField),
  unitLenMm: allowNull(positiveField),
  unitWidMm: allowNull(positiveField),
  unitsPerBox: allowNull(positiveField),
  boxCoverageMm2: allowNull(positiveField),
  repeatMm: allowNull(positiveField),
  repeatWidthMm: allowNull(positiveField),
  patternMatch: v.picklist(['straight', 'halfDrop']),
  wastePct: sizeField,
  underlayer: allowNull(
    v.looseObject({ name: v.string(), coverageMm2: positiveField }),
  ),
  pricing: allowNull(v.looseObject({})),
  rollOptions: allowNull(v.looseObject({})),
});
