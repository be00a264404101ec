import { toLengthText } from './lengthText';
import { parseLength } from './parseLength';

/** Returns how `text` will be read, or null if it is unreadable or reads as written. */
export function describeInterpretation(text, units, lengthKind) {
  const { lengthMm } = parseLength(text, { units, lengthKind });
  const formatted =
    lengthMm === undefined
      ? text
      : toLengthText(lengthMm, { units, lengthKind });
  return formatted === text ? null : `= ${formatted}`;
}
