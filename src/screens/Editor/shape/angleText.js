import {
  convertToDegrees,
  convertToRadians,
} from '../../../domain/geometry/vector';
import { parseNumber } from '../../../domain/units/parseNumber';

export const ANGLE_METHOD_OPTIONS = [
  { value: 'angle', label: 'By angle' },
  { value: 'diagonal', label: 'By diagonal' },
];

/** Returns degrees to two decimals at most, without the degree sign. */
export function toAngleText(angleRad) {
  return String(Number(convertToDegrees(angleRad).toFixed(2)));
}

/** Returns `storedRad` itself while the validated `text` still shows it. */
export function resolveAngleText(text, storedRad) {
  return text === toAngleText(storedRad)
    ? storedRad
    : convertToRadians(parseNumber(text).value);
}
