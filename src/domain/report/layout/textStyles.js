export const TEXT_STYLES = {
  display: { sizePx: 28, lineHeightPx: 34, weight: 800 },
  title: { sizePx: 19, lineHeightPx: 24, weight: 800 },
  heading: { sizePx: 15, lineHeightPx: 20, weight: 700 },
  strong: { sizePx: 12, lineHeightPx: 16, weight: 700 },
  body: { sizePx: 12, lineHeightPx: 16, weight: 400 },
  detail: { sizePx: 11, lineHeightPx: 15, weight: 400 },
  label: { sizePx: 9.5, lineHeightPx: 16, weight: 700 },
};

// Upper bounds of the advance widths in Roboto and San Francisco, in ems.
const WIDTH_CLASSES = [
  [/[ .,:;'"!|()ijlftrI·/-]/, 0.37],
  [/[mwMW@%]/, 0.96],
  [/[a-z]/, 0.6],
  [/[0-9$×²]/, 0.63],
  [/[ -ɏ]/, 0.75],
  [/[Ͱ-ԯ]/, 0.8],
];
const FULL_WIDTH_EM = 1.25;
const BOLD_WIDTH_FACTOR = 1.05;
const widthsEmByCharacter = new Map();

function getWidthEm(character) {
  if (!widthsEmByCharacter.has(character)) {
    const match = WIDTH_CLASSES.find(([pattern]) => pattern.test(character));
    widthsEmByCharacter.set(character, match?.[1] ?? FULL_WIDTH_EM);
  }
  return widthsEmByCharacter.get(character);
}

function countWrappedLines(paragraph, lineWidthEm) {
  let lineCount = 1;
  let usedEm = 0;
  for (const word of paragraph.split(' ')) {
    let wordEm = 0;
    for (const character of word) {
      wordEm += getWidthEm(character);
    }
    if (usedEm > 0 && usedEm + wordEm > lineWidthEm) {
      lineCount += 1;
      usedEm = 0;
    }
    // A word wider than the line breaks between characters.
    lineCount += Math.floor(wordEm / lineWidthEm);
    usedEm += (wordEm % lineWidthEm) + getWidthEm(' ');
  }
  return lineCount;
}

/** Returns an upper bound of the height of `text` wrapped to `widthPx`. */
export function estimateTextHeightPx(text, styleName, widthPx) {
  const printedText = styleName === 'label' ? text.toUpperCase() : text;
  const { sizePx, lineHeightPx, weight } = TEXT_STYLES[styleName];
  const emPx = sizePx * (weight > 400 ? BOLD_WIDTH_FACTOR : 1);
  const lineCount = printedText
    .split('\n')
    .reduce((sum, line) => sum + countWrappedLines(line, widthPx / emPx), 0);
  return lineCount * lineHeightPx;
}
