// A form declares its length fields once, as `{ [recordKey]: options }` with the
// options of `createLengthSchema`. Its values hold each text under the same key.
import { mapValues } from '../../utils/mapValues';
import { createLengthSchema } from './lengthSchema';
import { resolveLengthText, toLengthText } from './lengthText';

function mapFields(fields, units, transform) {
  return mapValues(fields, (options, key) =>
    transform(key, { ...options, units }),
  );
}

export function toLengthTexts(record, fields, units) {
  return mapFields(fields, units, (key, options) =>
    toLengthText(record[key], options),
  );
}

export function createLengthSchemas(fields, units) {
  return mapFields(fields, units, (key, options) =>
    createLengthSchema(options),
  );
}

export function resolveLengthTexts(values, fields, record, units) {
  return mapFields(fields, units, (key, options) =>
    resolveLengthText(values[key], record[key], options),
  );
}
