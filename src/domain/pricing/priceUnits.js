import { ceilTolerant } from '../units/ceilTolerant';
import {
  MM2_PER_SQUARE_FOOT,
  MM2_PER_SQUARE_METER,
  MM2_PER_SQUARE_YARD,
  MM_PER_FOOT,
  MM_PER_METER,
} from '../units/conversions';

/**
 * The units that a price can refer to. `measure` names the key of a measures
 * object, `{ areaMm2?, lengthMm?, count? }`, that `size` divides.
 */
export const PRICE_UNITS = {
  ft2: { measure: 'areaMm2', size: MM2_PER_SQUARE_FOOT, label: 'ft²' },
  yd2: { measure: 'areaMm2', size: MM2_PER_SQUARE_YARD, label: 'yd²' },
  m2: { measure: 'areaMm2', size: MM2_PER_SQUARE_METER, label: 'm²' },
  ft: { measure: 'lengthMm', size: MM_PER_FOOT, label: 'ft' },
  m: { measure: 'lengthMm', size: MM_PER_METER, label: 'm' },
  box: { measure: 'count', size: 1, label: 'box', pluralLabel: 'boxes' },
  roll: { measure: 'count', size: 1, label: 'roll', pluralLabel: 'rolls' },
  unit: { measure: 'count', size: 1, label: 'unit', pluralLabel: 'units' },
  piece: { measure: 'count', size: 1, label: 'piece', pluralLabel: 'pieces' },
  step: { measure: 'count', size: 1, label: 'step', pluralLabel: 'steps' },
};

const AREA_UNITS = { imperial: ['ft2', 'yd2'], metric: ['m2'] };
const LENGTH_UNITS = { imperial: ['ft'], metric: ['m'] };

export function listAreaPriceUnits(units) {
  return AREA_UNITS[units];
}

export function listMaterialPriceUnits(isRoll, units) {
  return [...AREA_UNITS[units], ...(isRoll ? LENGTH_UNITS[units] : ['box'])];
}

/** Returns `measures` in `unit`, rounded up to the 0.01 that a quote prints. */
export function convertToPriceUnit(measures, unit) {
  const { measure, size } = PRICE_UNITS[unit];
  return ceilTolerant((measures[measure] / size) * 100) / 100;
}

export function listAccessoryPriceUnits({ measures, countUnit }, units) {
  if (countUnit) {
    return [countUnit];
  }
  return 'lengthMm' in measures ? LENGTH_UNITS[units] : AREA_UNITS[units];
}
