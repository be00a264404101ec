import { createSampleHome } from '../../dev/samples/createSampleHome';
import { buildReportHtml } from '../../src/domain/report/buildReportHtml';
import { stripPrices } from '../../src/domain/pricing/projectPrices';
import { getRollPlans } from '../../src/domain/rollPlan/getRollPlans';
import { mapValues } from '../../src/utils/mapValues';
import { readArchiveText } from '../archiveData';
import { renderScreen } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

const AMOUNT_MINOR = 731937;
const AMOUNT_FIELD = new RegExp(`":${AMOUNT_MINOR}\\b`);

/** Returns the sample home with `amountMinor` in every price and labor field. */
function createPricedProject(amountMinor) {
  const { plan, pricing, ...project } = createSampleHome();
  const createPrice = unit => ({ amountMinor, unit });
  const products = plan.products.map(product => ({
    ...product,
    pricing: {
      currency: pricing.currency,
      material: createPrice('ft2'),
      labor: createPrice('ft2'),
      stepLaborMinor: amountMinor,
      underlayerMinor: amountMinor,
    },
  }));
  const unitsByKind = { underlay: 'ft2', transitions: 'piece' };
  return {
    ...project,
    plan: { ...plan, products },
    pricing: {
      ...pricing,
      accessories: mapValues(pricing.accessories, (_, kind) => ({
        isEnabled: true,
        price: createPrice(unitsByKind[kind] ?? 'ft'),
      })),
      lines: [
        {
          id: 'line',
          label: 'Removal',
          quantity: 1,
          unitPriceMinor: amountMinor,
        },
      ],
      discount: { kind: 'amount', amountMinor },
    },
  };
}

const project = createPricedProject(AMOUNT_MINOR);

describe('a shared file', () => {
  let stores;

  async function shareFile() {
    await pressButton('Share file');
    const [{ bytes }] = stores.services.share.controls.listSharedFiles();
    return readArchiveText(bytes);
  }

  beforeEach(async () => {
    stores = await renderScreen('home', { projects: [project] });
    await pressButton(/^Project menu for/);
    await pressButton('Share project');
  });

  test('holds no price or labor rate by default', async () => {
    expect(await shareFile()).not.toMatch(AMOUNT_FIELD);
  });

  test('holds the prices once they are switched on', async () => {
    await pressControl('switch', /prices/);
    expect(await shareFile()).toMatch(AMOUNT_FIELD);
  });
});

describe('without its prices, a project gives', () => {
  const buildHtml = (kind, printedProject) =>
    buildReportHtml({
      kind,
      project: printedProject,
      rollPlansByProductId: getRollPlans(printedProject.plan),
      settings: { units: 'imperial', paperSize: 'letter', business: {} },
      now: new Date(2027, 2, 10),
      locale: 'en-US',
    });

  // This also rules out totals and other amounts that are derived from a price.
  test('the same installer copy', () => {
    expect(buildHtml('installer', stripPrices(project))).toBe(
      buildHtml('installer', project),
    );
  });

  test('another quote', () => {
    expect(buildHtml('quote', stripPrices(project))).not.toBe(
      buildHtml('quote', project),
    );
  });
});
