import { escapeMarkup } from '../../../utils/escapeMarkup';

/** Marks `text` as safe to interpolate. Never pass it user text. */
export const trustMarkup = text => ({ markup: text });

function toMarkup(value) {
  if (value === null || value === undefined || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return value.markup ?? escapeMarkup(String(value));
}

/**
 * A template tag that escapes every value except its own results. Arrays are
 * concatenated, and null, undefined and false print nothing.
 */
export function markup(strings, ...values) {
  let text = strings[0];
  values.forEach((value, index) => {
    text += toMarkup(value) + strings[index + 1];
  });
  return trustMarkup(text);
}
