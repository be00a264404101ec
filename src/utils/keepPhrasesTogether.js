const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';

/** Lets text of the form "12.00 m² · 10% waste" wrap only at its separators. */
export function keepPhrasesTogether(text) {
  return text
    .split(SEPARATOR)
    .map(phrase => phrase.replace(/ /g, NO_BREAK_SPACE))
    .join(SEPARATOR);
}
