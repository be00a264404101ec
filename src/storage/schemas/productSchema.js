import * as v from 'valibot';
import { getBoxCoverageMm2 } from '../../domain/products/computeBoxCount';
import { isRollProduct } from '../../domain/products/isRollProduct';
import { PRODUCT_TYPES } from '../../domain/products/productTypes';
import { allowNull, idField, positiveField, sizeField } from './fields';
import { productPricingSchema } from './pricingSchema';
import { productRollOptionsSchema } from './rollPlanSchema';

const productFieldsSchema = v.looseObject({
  id: idField,
  name: v.string(),
  type: v.picklist(PRODUCT_TYPES),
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
  pricing: allowNull(productPricingSchema),
  rollOptions: allowNull(productRollOptionsSchema),
});

export const productSchema = v.pipe(
  productFieldsSchema,
  v.check(product => isRollProduct(product) || getBoxCoverageMm2(product) > 0),
);
