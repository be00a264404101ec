// The stairs form's values are texts, apart from `kind` and `openSideCount`.
import { object } from 'yup';

import { MAX_STEP_COUNT } from '../../constants/limits';
import { createNameSchema } from '../../utils/createNameSchema';
import {
  createLengthSchemas,
  resolveLengthTexts,
  toLengthTexts,
} from '../units/lengthFields';
import { createNumberSchema } from '../units/numberSchema';
import { parseNumber } from '../units/parseNumber';

const createField = (minMm, maxMm) => ({ lengthKind: 'detail', minMm, maxMm });
const STEP_FIELDS = {
  widthMm: createField(300, 10000),
  treadMm: createField(100, 1000),
  riserMm: createField(50, 400),
  nosingMm: createField(0, 100),
};
const LANDING_FIELDS = {
  landingLengthMm: createField(300, 10000),
  landingWidthMm: createField(300, 10000),
};

export function toStairsFormValues(stairs, units) {
  // A new landing starts as a square of the stair width.
  const landing = {
    landingLengthMm: stairs.landingLengthMm ?? stairs.widthMm,
    landingWidthMm: stairs.landingWidthMm ?? stairs.widthMm,
  };
  return {
    name: stairs.name,
    kind: stairs.kind,
    steps: String(stairs.steps),
    ...toLengthTexts(stairs, STEP_FIELDS, units),
    ...toLengthTexts(landing, LANDING_FIELDS, units),
    winderCount: String(stairs.winderCount),
    openSideCount: stairs.openSideCount,
  };
}

export function createStairsFormSchema(values, units) {
  const stepCount = parseNumber(values.steps).value ?? MAX_STEP_COUNT;
  return object({
    name: createNameSchema('Enter a name'),
    steps: createNumberSchema({ min: 1, max: MAX_STEP_COUNT, isInteger: true }),
    winderCount: createNumberSchema({
      max: stepCount,
      isInteger: true,
      isOptional: true,
    }),
    ...createLengthSchemas(STEP_FIELDS, units),
    ...(values.kind === 'landing' &&
      createLengthSchemas(LANDING_FIELDS, units)),
  });
}

/** Returns the fields of `stairs` that validated `values` describe. */
export function resolveStairsFormValues(stairs, values, units) {
  return {
    name: values.name.trim(),
    kind: values.kind,
    steps: parseNumber(values.steps).value,
    ...resolveLengthTexts(values, STEP_FIELDS, stairs, units),
    ...(values.kind === 'landing'
      ? resolveLengthTexts(values, LANDING_FIELDS, stairs, units)
      : { landingLengthMm: null, landingWidthMm: null }),
    winderCount: parseNumber(values.winderCount).value ?? 0,
    openSideCount: values.openSideCount,
  };
}

/** Like `resolveStairsFormValues`, but null while a measurement is invalid. */
export function previewStairsFormValues(stairs, values, units) {
  return createStairsFormSchema(values, units)
    .omit(['name'])
    .isValidSync(values)
    ? resolveStairsFormValues(stairs, values, units)
    : null;
}
