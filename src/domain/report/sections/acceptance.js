import { formatMoney } from '../../pricing/money';
import { createHeading, createParagraphs } from '../layout/blocks';
import { markup } from '../layout/markup';
import { TEXT_STYLES } from '../layout/textStyles';

const SIGNING_SPACE_PX = 30;
const FIELDS = [
  { label: "Customer's signature", widthPct: 42 },
  { label: 'Name', widthPct: 30 },
  { label: 'Date', widthPct: 20 },
];

const renderField = ({ label, widthPct }) =>
  markup`<div class="signature" style="width:${widthPct}%"><p class="label">${label}</p></div>`;

function createTerms(terms, widthPx) {
  const paragraphs = createParagraphs(terms ?? '', 'detail', widthPx);
  if (paragraphs.length === 0) {
    return [];
  }
  // The signature shares a page with the end of the terms.
  const lastParagraph = { ...paragraphs.pop(), isKeptWithNext: true };
  return [createHeading('Terms', null, widthPx), ...paragraphs, lastParagraph];
}

/** The terms and the signature line. */
export function createAcceptanceSection({ business, estimate, quote, page }) {
  const { totals, currency } = estimate;
  const price = totals?.isComplete
    ? ` for ${formatMoney(totals.totalMinor, currency)}`
    : '';
  return [
    ...createTerms(business.terms, page.contentWidthPx),
    createHeading(
      'Acceptance',
      `By signing, I accept quote ${quote.number}${price}.`,
      page.contentWidthPx,
    ),
    {
      content: markup`<div class="columns">${FIELDS.map(renderField)}</div>`,
      heightPx: TEXT_STYLES.label.lineHeightPx + 1,
      gapPx: SIGNING_SPACE_PX,
    },
  ];
}
