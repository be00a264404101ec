import { markup } from '../layout/markup';
import { createLine, joinDetails, stackLines } from '../layout/text';

const TITLE_WIDTH_PX = 220;
const LOGO = { maxWidthPx: 140, maxHeightPx: 64, gapPx: 14 };
const MASTHEAD_PADDING_PX = 14;
const COLUMN_GAP_PX = 20;
const SUMMARY = { widthPx: 220, paddingPx: 12 };

/** The business on the left, and the document's title and `details` on the right. */
export function createMasthead({ business, images, page }, { title, details }) {
  const logoWidthPx = images.logo ? LOGO.maxWidthPx + LOGO.gapPx : 0;
  const identityWidthPx = page.contentWidthPx - TITLE_WIDTH_PX - COLUMN_GAP_PX;
  const identity = stackLines(
    [
      createLine(business.name, 'title'),
      createLine(business.address, 'detail'),
      createLine(joinDetails([business.phone, business.email]), 'detail'),
    ],
    identityWidthPx - logoWidthPx,
  );
  const heading = stackLines(
    [
      createLine(title, 'display'),
      ...details.map(detail => createLine(detail, 'detail')),
    ],
    TITLE_WIDTH_PX,
  );
  const logo =
    images.logo &&
    markup`<img class="logo" alt="" src="${images.logo}" style="max-width:${LOGO.maxWidthPx}px;max-height:${LOGO.maxHeightPx}px;margin-right:${LOGO.gapPx}px">`;
  const hasIdentity = Boolean(logo) || identity.heightPx > 0;

  return {
    content: markup`<div class="masthead columns" style="padding-bottom:${MASTHEAD_PADDING_PX}px">
${hasIdentity && markup`<div class="identity" style="width:${identityWidthPx}px">${logo}<div>${identity.content}</div></div>`}
<div class="${hasIdentity ? 'numeric' : ''}" style="width:${TITLE_WIDTH_PX}px">${heading.content}</div></div>`,
    heightPx:
      Math.max(identity.heightPx, heading.heightPx, LOGO.maxHeightPx) +
      MASTHEAD_PADDING_PX +
      2,
  };
}

/** The customer, the job and a tinted `summary` of `{ label, value, detail }`. */
export function createJobSummary({ project, page }, summary) {
  const columnWidthPx =
    (page.contentWidthPx - SUMMARY.widthPx) / 2 - COLUMN_GAP_PX;
  const hasCustomer = Boolean(project.customerName || project.phone);
  const columns = [
    hasCustomer && [
      createLine('Customer', 'label'),
      createLine(project.customerName, 'heading'),
      createLine(project.phone, 'detail'),
    ],
    [
      createLine('Project', 'label'),
      createLine(project.name, 'heading'),
      createLine(project.siteAddress, 'detail'),
    ],
  ]
    .filter(Boolean)
    .map(lines => stackLines(lines, columnWidthPx));
  const summaryStack = stackLines(
    [
      createLine(summary.label, 'label'),
      createLine(summary.value, 'title'),
      createLine(summary.detail, 'detail'),
    ],
    SUMMARY.widthPx - 2 * SUMMARY.paddingPx,
  );
  const renderColumn = ({ content }) =>
    markup`<div style="width:${columnWidthPx}px;padding-top:${SUMMARY.paddingPx}px">${content}</div>`;

  return {
    content: markup`<div class="columns" style="align-items:flex-start">${columns.map(renderColumn)}
<div class="summary" style="width:${SUMMARY.widthPx}px;padding:${SUMMARY.paddingPx}px">${summaryStack.content}</div></div>`,
    heightPx: Math.max(
      summaryStack.heightPx + 2 * SUMMARY.paddingPx,
      ...columns.map(column => column.heightPx + SUMMARY.paddingPx),
    ),
    gapPx: 14,
  };
}
