import { memoizeByIdentity } from '../../utils/memoize';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Characters that Unicode does not decompose, and iOS's typographic apostrophe.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character]);
}

const getSearchText = memoizeByIdentity(({ name, customerName }) =>
  foldText(`${name} ${customerName ?? ''}`),
);

/**
 * Keeps the summaries that carry all of `tagIds` and whose name or customer
 * contains each word of `query`, ignoring case and accents.
 */
export function filterSummaries(summaries, { query, tagIds }) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0 && tagIds.length === 0) {
    return summaries;
  }
  return summaries.filter(
    summary =>
      tagIds.every(tagId => summary.tagIds.includes(tagId)) &&
      words.every(word => getSearchText(summary).includes(word)),
  );
}
