import { MAX_WALL_LENGTH_MM } from '../../constants/limits';

const MIN_READING_MM = 50;

export function isReadingInRange(lengthMm) {
  return lengthMm >= MIN_READING_MM && lengthMm <= MAX_WALL_LENGTH_MM;
}
