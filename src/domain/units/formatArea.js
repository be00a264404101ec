import { ceilTolerant } from './ceilTolerant';
import {
  MM2_PER_SQUARE_FOOT,
  MM2_PER_SQUARE_METER,
  MM2_PER_SQUARE_YARD,
} from './conversions';

const AREA_UNITS = {
  imperial: { sizeMm2: MM2_PER_SQUARE_FOOT, symbol: 'ft²' },
  metric: { sizeMm2: MM2_PER_SQUARE_METER, symbol: 'm²' },
};

export function getAreaUnit(units) {
  return AREA_UNITS[units];
}

/** Formats `value` with two decimals, rounded up. */
export function formatRoundedUp(value) {
  return (ceilTolerant(value * 100) / 100).toFixed(2);
}

/** Formats an area rounded up to 0.01: `12.00 m²`, `120.00 ft²`. */
export function formatArea(areaMm2, units) {
  const { sizeMm2, symbol } = getAreaUnit(units);
  return `${formatRoundedUp(areaMm2 / sizeMm2)} ${symbol}`;
}

export function formatSquareYards(areaMm2) {
  return `${formatRoundedUp(areaMm2 / MM2_PER_SQUARE_YARD)} yd²`;
}
