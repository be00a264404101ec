// The product form's values are texts. `context` is `{ units, currency }`.
import { object } from 'yup';

import { MAX_WASTE_PCT } from '../../constants/limits';
import { createNameSchema } from '../../utils/createNameSchema';
import { PRICE_UNITS } from '../pricing/priceUnits';
import {
  createPriceSchemas,
  toPriceValues,
  toProductPricing,
} from '../pricing/productPriceForm';
import {
  createAreaSchema,
  resolveAreaText,
  toAreaText,
} from '../units/areaText';
import {
  createLengthSchemas,
  resolveLengthTexts,
  toLengthTexts,
} from '../units/lengthFields';
import { createNumberSchema } from '../units/numberSchema';
import { parseNumber } from '../units/parseNumber';
import { DEFAULT_PRODUCT_COLORS } from './createProduct';
import { isRollProduct } from './isRollProduct';
import { canBeRollType } from './productTypes';

const REPEAT_FIELD = {
  lengthKind: 'detail',
  minMm: 10,
  maxMm: 5000,
  isOptional: true,
};
const UNIT_SIZE_FIELD = { lengthKind: 'detail', minMm: 10, maxMm: 6000 };
const ROLL_FIELDS = {
  rollWidthMm: { lengthKind: 'room', minMm: 600, maxMm: 6000 },
  repeatMm: REPEAT_FIELD,
  repeatWidthMm: REPEAT_FIELD,
};
const BOX_FIELDS = { unitLenMm: UNIT_SIZE_FIELD, unitWidMm: UNIT_SIZE_FIELD };
const NO_SIZES = {
  rollWidthMm: null,
  repeatMm: null,
  repeatWidthMm: null,
  patternMatch: 'straight',
  unitLenMm: null,
  unitWidMm: null,
  unitsPerBox: null,
  boxCoverageMm2: null,
};

const isBlank = text => text.trim() === '';

export function toProductFormValues(product, context) {
  const { units } = context;
  const isRoll = isRollProduct(product);
  return {
    name: product.name,
    type: product.type,
    isRoll,
    color: product.color,
    ...toLengthTexts(product, { ...ROLL_FIELDS, ...BOX_FIELDS }, units),
    patternMatch: product.patternMatch,
    unitsPerBox: String(product.unitsPerBox ?? ''),
    boxCoverage: toAreaText(product.boxCoverageMm2, units),
    wastePct: String(product.wastePct),
    hasUnderlayer: product.underlayer !== null,
    underlayerName: product.underlayer?.name ?? '',
    underlayerCoverage: toAreaText(
      product.underlayer?.coverageMm2 ?? null,
      units,
    ),
    ...toPriceValues(product, context),
  };
}

/** Switches between roll and box, which changes the waste and price unit. */
export function changePackaging(values, isRoll, defaultWastePct) {
  if (isRoll === values.isRoll) {
    return values;
  }
  const isPricedByArea = PRICE_UNITS[values.materialUnit].measure === 'areaMm2';
  return {
    ...values,
    isRoll,
    wastePct: String(isRoll ? 0 : defaultWastePct),
    ...(!isPricedByArea && {
      materialPrice: '',
      materialUnit: values.laborUnit,
    }),
  };
}

/** Changes the type, and with it a color that the user has not chosen. */
export function changeProductType(values, type, defaultWastePct) {
  if (type === values.type) {
    return values;
  }
  const hasDefaultColor = values.color === DEFAULT_PRODUCT_COLORS[values.type];
  return {
    ...changePackaging(values, canBeRollType(type), defaultWastePct),
    type,
    color: hasDefaultColor ? DEFAULT_PRODUCT_COLORS[type] : values.color,
  };
}

function createRollSchemas(values, units) {
  const { rollWidthMm } = resolveLengthTexts(
    values,
    ROLL_FIELDS,
    NO_SIZES,
    units,
  );
  const hasWidthRepeat = !isBlank(values.repeatWidthMm);
  const schemas = createLengthSchemas(
    {
      ...ROLL_FIELDS,
      repeatWidthMm: {
        ...REPEAT_FIELD,
        maxMm: rollWidthMm || REPEAT_FIELD.maxMm,
      },
    },
    units,
  );
  return hasWidthRepeat
    ? {
        ...schemas,
        repeatMm: schemas.repeatMm.required(
          'A pattern needs its length repeat too',
        ),
      }
    : schemas;
}

function createBoxSchemas(values, units) {
  return {
    ...createLengthSchemas(BOX_FIELDS, units),
    unitsPerBox: createNumberSchema({
      min: 1,
      max: 9999,
      isInteger: true,
      isOptional: !isBlank(values.boxCoverage),
    }),
    boxCoverage: createAreaSchema({ isOptional: true }),
  };
}

/** Creates the schema of the fields that `values` makes visible. */
export function createProductFormSchema(values, { units, currency }) {
  return object({
    name: createNameSchema('Enter a name'),
    wastePct: createNumberSchema({
      max: MAX_WASTE_PCT,
      isOptional: values.isRoll,
    }),
    ...(values.isRoll
      ? createRollSchemas(values, units)
      : createBoxSchemas(values, units)),
    ...(values.hasUnderlayer && {
      underlayerName: createNameSchema('Enter a name, such as Carpet pad'),
      underlayerCoverage: createAreaSchema({ isOptional: false }),
    }),
    ...createPriceSchemas(values, currency),
  });
}

function resolveSizes(values, product, units) {
  if (values.isRoll) {
    const lengths = resolveLengthTexts(values, ROLL_FIELDS, product, units);
    return {
      ...lengths,
      patternMatch: lengths.repeatMm ? values.patternMatch : 'straight',
    };
  }
  return {
    ...resolveLengthTexts(values, BOX_FIELDS, product, units),
    unitsPerBox: parseNumber(values.unitsPerBox).value ?? null,
    boxCoverageMm2: resolveAreaText(
      values.boxCoverage,
      product.boxCoverageMm2,
      units,
    ),
  };
}

/** Returns `product` with validated `values` applied. */
export function applyProductFormValues(product, values, context) {
  const { units } = context;
  const storedCoverageMm2 = product.underlayer?.coverageMm2 ?? null;
  return {
    ...product,
    name: values.name.trim(),
    type: values.type,
    color: values.color,
    ...NO_SIZES,
    ...resolveSizes(values, product, units),
    wastePct: parseNumber(values.wastePct).value ?? 0,
    underlayer: values.hasUnderlayer
      ? {
          name: values.underlayerName.trim(),
          coverageMm2: resolveAreaText(
            values.underlayerCoverage,
            storedCoverageMm2,
            units,
          ),
        }
      : null,
    pricing: toProductPricing(values, product, context.currency),
  };
}
