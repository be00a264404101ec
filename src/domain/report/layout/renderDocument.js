import { buildStyleSheet } from './buildStyleSheet';
import { markup, trustMarkup } from './markup';
import { paginateBlocks } from './paginateBlocks';

// The document runs no script and loads nothing but its embedded images.
const CONTENT_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const renderBlock = ({ content, gapPx }) =>
  markup`<div style="padding-top:${gapPx}px">${content}</div>`;

/** Returns the HTML text of `blocks` laid out on numbered pages. */
export function renderDocument({ title, footerText, blocks, page }) {
  const pages = paginateBlocks(blocks, page.contentHeightPx);
  const renderPage = (pageBlocks, index) => markup`
<section class="page"><main>${pageBlocks.map(renderBlock)}</main>
<footer class="columns"><p class="detail">${footerText}</p><p class="detail numeric">Page ${index + 1} of ${pages.length}</p></footer>
</section>`;
  return markup`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="viewport" content="width=${page.widthPx}">
<meta name="format-detection" content="telephone=no">
<title>${title}</title>
<style>${trustMarkup(buildStyleSheet(page))}</style>
</head><body>${pages.map(renderPage)}</body></html>`.markup;
}
