import { string } from 'yup';

import { parseNumber } from './parseNumber';

function validateNumberText(text, { min = 0, max, isInteger, isOptional }) {
  const { value, errorCode } = parseNumber(text);
  if (errorCode === 'empty' && isOptional) {
    return null;
  }
  const isValid =
    value >= min && value <= max && (!isInteger || Number.isInteger(value));
  const noun = isInteger ? 'a whole number' : 'a number';
  return isValid ? null : `Enter ${noun} from ${min} to ${max}`;
}

/**
 * Creates the yup rule for a number field's text.
 *
 * @param {{min?, max, isInteger?, isOptional?}} options
 */
export function createNumberSchema(options) {
  return string().test('number', (text, context) => {
    const message = validateNumberText(text, options);
    return message === null || context.createError({ message });
  });
}
