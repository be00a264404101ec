import { formatCount } from '../../utils/formatCount';
import { computeEstimate } from '../estimate/computeEstimate';
import { formatEstimateScope } from '../estimate/formatEstimate';
import { formatArea } from '../units/formatArea';
import { getPageMetrics } from './layout/pageMetrics';
import { renderDocument } from './layout/renderDocument';
import { joinDetails } from './layout/text';
import { formatReportDate, getQuoteDetails } from './quoteDetails';
import { createAcceptanceSection } from './sections/acceptance';
import { createCutsSection } from './sections/cuts';
import { createDiagramsSection } from './sections/diagrams';
import { createJobSummary, createMasthead } from './sections/masthead';
import { createNotesSection } from './sections/notes';
import {
  createPhotosSection,
  createSnapshotsSection,
} from './sections/pictures';
import { createPricesSection, summarizeTotal } from './sections/prices';
import {
  createAccessoriesSection,
  createQuantitiesSection,
} from './sections/quantities';
import { createStairsSection } from './sections/stairs';
import { createWallStacksSection } from './sections/wallStacks';

export const REPORT_TITLES = { quote: 'Quote', installer: 'Installer copy' };
const NO_IMAGES = { logo: null, snapshots: [], photos: [] };

const summarizeArea = ({ estimate, units }) => ({
  label: 'Net area',
  value: formatArea(estimate.netAreaMm2, units),
  detail: joinDetails([
    estimate.roomCount > 0 && formatCount(estimate.roomCount, 'room'),
    estimate.stairsCount > 0 && formatCount(estimate.stairsCount, 'flight'),
  ]),
});

function listQuoteBlocks(context) {
  const { estimate, quote, units, formatDate } = context;
  const hasPrices = estimate.totals !== null;
  return [
    createMasthead(context, {
      title: REPORT_TITLES.quote,
      details: [
        `No. ${quote.number} · ${formatDate(quote.date)}`,
        `Valid until ${formatDate(quote.validUntil)}`,
      ],
    }),
    createJobSummary(
      context,
      hasPrices
        ? summarizeTotal(estimate, formatEstimateScope(estimate, units))
        : summarizeArea(context),
    ),
    ...(hasPrices
      ? [...createPricesSection(context), ...createQuantitiesSection(context)]
      : [
          ...createQuantitiesSection(context),
          ...createAccessoriesSection(context),
        ]),
    ...createDiagramsSection(context, {
      title: 'Floor plan',
      areSeamsVisible: false,
      areFlagsVisible: false,
    }),
    ...createSnapshotsSection(context),
    ...createAcceptanceSection(context),
  ];
}

function listInstallerBlocks(context) {
  const { estimate, quote, now, formatDate } = context;
  const hasRollGoods = estimate.orders.some(order => order.isRoll);
  return [
    createMasthead(context, {
      title: REPORT_TITLES.installer,
      details: [`For quote ${quote.number}`, `Printed ${formatDate(now)}`],
    }),
    createJobSummary(context, summarizeArea(context)),
    ...createNotesSection(context),
    ...createQuantitiesSection(context),
    ...createAccessoriesSection(context),
    ...createDiagramsSection(context, {
      title: hasRollGoods ? 'Seam plan' : 'Floor plan',
      detail:
        hasRollGoods &&
        'Numbers are the cuts of the cut list. Arrows show the pile direction.',
      areSeamsVisible: true,
      hasEnlargements: true,
    }),
    ...createCutsSection(context),
    ...createStairsSection(context),
    ...createWallStacksSection(context),
    ...createSnapshotsSection(context),
    ...createPhotosSection(context),
  ];
}

/**
 * Returns the HTML of the report of `kind`, 'quote' or 'installer'.
 *
 * @param settings `{ units, paperSize, business }`
 * @param images `{ logo, snapshots, photos }`: a data URI or null, and the
 *   records to print, each with its `dataUri`
 */
export function buildReportHtml({
  kind,
  project,
  rollPlansByProductId,
  settings: { units, paperSize, business },
  images = NO_IMAGES,
  now,
  locale,
}) {
  const context = {
    project,
    rollPlansByProductId,
    units,
    business,
    images,
    now,
    estimate: computeEstimate(project, rollPlansByProductId),
    quote: getQuoteDetails(project, now),
    page: getPageMetrics(paperSize),
    formatDate: date => formatReportDate(date, locale),
  };
  const title = joinDetails([
    `${REPORT_TITLES[kind]} ${context.quote.number}`,
    project.name,
  ]);
  return renderDocument({
    title,
    footerText: joinDetails([business.name, title]),
    blocks:
      kind === 'quote'
        ? listQuoteBlocks(context)
        : listInstallerBlocks(context),
    page: context.page,
  });
}
