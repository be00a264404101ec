import { getAreaUnit } from './formatArea';
import { createNumberSchema } from './numberSchema';
import { parseNumber } from './parseNumber';

/** Returns the initial text of an area field, in ft² or m². */
export function toAreaText(areaMm2, units) {
  return areaMm2 === null
    ? ''
    : String(Number((areaMm2 / getAreaUnit(units).sizeMm2).toFixed(3)));
}

/** The counterpart of `resolveLengthText` for an area field. */
export function resolveAreaText(text, storedMm2, units) {
  if (text === toAreaText(storedMm2, units)) {
    return storedMm2;
  }
  const { value } = parseNumber(text);
  return value === undefined ? null : value * getAreaUnit(units).sizeMm2;
}

export function createAreaSchema({ isOptional }) {
  return createNumberSchema({ min: 0.01, max: 9999, isOptional });
}
