const VULGAR_FRACTIONS = {
  '¼': '1/4',
  '½': '1/2',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
  '⅓': '1/3',
  '⅔': '2/3',
};

const UNIT_PATTERNS = [
  ['ft', /^('|ft|foot|feet)$/],
  ['in', /^("|in|ins|inch|inches)$/],
  ['yd', /^(yds?|yards?)$/],
  ['mm', /^(mm|millimet(er|re)s?)$/],
  ['cm', /^(cm|centimet(er|re)s?)$/],
  ['m', /^(m|met(er|re)s?)$/],
];

const FRACTION = String.raw`(?:\d+[ -])?\d+/\d+`;
const SPACE_GROUPED = String.raw`[1-9]\d{0,2} \d{3}(?:[.,]\d+)?(?![\d/])`;
const DECIMAL = String.raw`[\d.,]+`;
const UNIT = String.raw`['"]|[a-z]+\.?`;
const SEPARATOR = String.raw` ?- ?(?=\d)|, (?=\d)| `;
const TERM = new RegExp(
  `^(${FRACTION}|${SPACE_GROUPED}|${DECIMAL})(?: ?(${UNIT}))?(?:${SEPARATOR})?`,
);

export function normalizeLengthText(text) {
  return text
    .toLowerCase()
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/-?[¼½¾⅛⅜⅝⅞⅓⅔]/g, (glyph, index) =>
      index === 0 && glyph.length > 1
        ? glyph
        : ` ${VULGAR_FRACTIONS[glyph.slice(-1)]}`,
    )
    .replace(/\s*[/⁄]\s*/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function findUnit(unitText) {
  const word = unitText.replace('.', '');
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

/**
 * Splits normalized text into terms, each a number with an optional unit.
 *
 * @returns {{numberText: string, unit: string | null}[] | null} null when any
 *   part of `text` is not a term.
 */
export function tokenizeLength(text) {
  const terms = [];
  let remainingText = text;
  while (remainingText !== '') {
    const match = TERM.exec(remainingText);
    if (!match) {
      return null;
    }
    const [termText, numberText, unitText] = match;
    const unit = unitText ? findUnit(unitText) : null;
    if (unit === undefined) {
      return null;
    }
    terms.push({ numberText, unit });
    remainingText = remainingText.slice(termText.length);
  }
  return terms;
}
