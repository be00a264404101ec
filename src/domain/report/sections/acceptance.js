import { createHeading, createParagraphs } from '../layout/blocks';
import { markup } from '../layout/markup';
import { TEXT_STYLES } from '../layout/textStyles';

const SIGNING_SPACE_PX = 30;
const FIELDS = [
  { label: 'Customer’s signature', widthPct: 42 },
  { label: 'Name', widthPct: 30 },
  { label: 'Date', widthPct: 20 },
];

export function createTermsSection({ business, page }) {
  return business.terms
    ? [
        createHeading('Terms', null, page.contentWidthPx),
        ...createParagraphs(business.terms, 'detail', page.contentWidthPx),
      ]
    : [];
}

export function createSignatureSection({ page }, quoteNumber) {
  const renderField = ({ label, widthPct }) =>
    markup`<div class="signature" style="width:${widthPct}%"><p class="label">${label}</p></div>`;
  return [
    createHeading(
      'Acceptance',
      `By signing, I accept quote ${quoteNumber}.`,
      page.contentWidthPx,
    ),
    {
      content: markup`<div class="columns">${FIELDS.map(renderField)}</div>`,
      heightPx: TEXT_STYLES.label.lineHeightPx + 1,
      gapPx: SIGNING_SPACE_PX,
    },
  ];
}
