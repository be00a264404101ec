import { createLargeProject } from '../../../dev/samples/createLargeProject';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { createRoom } from '../plan/createRoom';
import { createProduct } from '../products/createProduct';
import { createProject } from '../project/createProject';
import { setFirstCut } from '../rollPlan/firstCut';
import { getRollPlans } from '../rollPlan/getRollPlans';
import { buildReportHtml } from './buildReportHtml';

const KINDS = ['quote', 'installer'];
const MARKUP_TEXT = '<b>Küche & "Bad"</b> / 1';
const ESCAPED_TEXT = '&lt;b&gt;Küche &amp; &quot;Bad&quot;&lt;/b&gt; / 1';
const BUSINESS = { name: 'Sample Flooring', terms: 'Half on order.' };

function build(kind, project, { business = BUSINESS, images } = {}) {
  return buildReportHtml({
    kind,
    project,
    rollPlansByProductId: getRollPlans(project.plan),
    settings: { units: 'metric', paperSize: 'a4', business },
    images,
    now: new Date(2027, 2, 10),
    locale: 'en-US',
  });
}

/** Returns the text of the document's body, with one space between elements. */
const toText = html =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

/** A 4 × 3 m room of 500 mm tiles, 10 a box with 10% waste: 5.28 boxes, so 6. */
function createTiledProject({ pricing = null, lines = [] } = {}) {
  const project = createProject(
    { name: 'Kitchen refit' },
    { currency: 'USD', taxPct: 10 },
  );
  const product = createProduct({
    name: 'Slate',
    type: 'tile',
    unitLenMm: 500,
    unitWidMm: 500,
    unitsPerBox: 10,
    wastePct: 10,
    pricing,
  });
  const room = createRoom({
    name: 'Kitchen',
    levelId: project.plan.levels[0].id,
    vertices: [
      { x: 0, y: 0 },
      { x: 4000, y: 0 },
      { x: 4000, y: 3000 },
      { x: 0, y: 3000 },
    ],
    source: 'typed',
  });
  return {
    ...project,
    plan: {
      ...project.plan,
      rooms: [{ ...room, productId: product.id }],
      products: [product],
    },
    pricing: { ...project.pricing, lines },
  };
}

const TILE_PRICING = {
  currency: 'USD',
  material: { amountMinor: 5000, unit: 'box' },
  labor: { amountMinor: 2000, unit: 'm2' },
  stepLaborMinor: null,
  underlayerMinor: null,
};

describe.each(KINDS)('the %s', kind => {
  test('lists area, waste and quantity for the room and its product', () => {
    const text = toText(build(kind, createTiledProject()));
    expect(text).toMatch(/Slate .* 12.00 m² 10% 6 boxes/);
    expect(text).toContain('Kitchen 12.00 m² 10% 5.28 boxes');
  });

  test('has the quantities, then the diagram, then the snapshots', () => {
    const snapshots = [{ dataUri: 'data:image/jpeg;base64,AAAA' }];
    const images = { logo: null, snapshots, photos: [] };
    expect(build(kind, createTiledProject(), { images })).toMatch(
      /5.28 boxes[^]*<svg[^]*4000 mm[^]*base64,AAAA/,
    );
  });

  test('escapes every text that a user can type', () => {
    const home = createSampleHome({
      name: MARKUP_TEXT,
      customerName: MARKUP_TEXT,
      siteAddress: MARKUP_TEXT,
      phone: MARKUP_TEXT,
      notes: MARKUP_TEXT,
    });
    const rename = item => ({ ...item, name: MARKUP_TEXT, note: MARKUP_TEXT });
    const { levels, rooms, stairs, products } = home.plan;
    const project = {
      ...home,
      plan: {
        ...home.plan,
        levels: [...levels, { id: 'upstairs' }].map(rename),
        rooms: rooms.map(rename),
        stairs: stairs.map(rename),
        products: products.map(rename),
      },
      pricing: {
        ...home.pricing,
        lines: [
          { id: 'a', label: MARKUP_TEXT, quantity: 1, unitPriceMinor: 1 },
        ],
        quote: { number: MARKUP_TEXT, validDayCount: 30 },
      },
    };
    const business = Object.fromEntries(
      ['name', 'address', 'phone', 'email', 'terms'].map(key => [
        key,
        MARKUP_TEXT,
      ]),
    );
    const photos = [{ dataUri: 'data:,', caption: MARKUP_TEXT, roomId: null }];
    const images = { logo: null, snapshots: [], photos };

    const html = build(kind, project, { business, images });

    expect(html).toContain(ESCAPED_TEXT);
    expect(html).not.toContain('<b>');
  });

  test('prints no missing value when optional details are absent', () => {
    const html = build(kind, createTiledProject(), { business: {} });
    expect(html).not.toMatch(/undefined|null|NaN|false/);
  });

  test('lists a room that has no product', () => {
    const project = createTiledProject();
    const rooms = [{ ...project.plan.rooms[0], productId: null }];
    const text = toText(
      build(kind, { ...project, plan: { ...project.plan, rooms } }),
    );
    expect(text).toContain('No flooring assigned Kitchen 12.00 m²');
  });

  test('repeats the table header on a continued page', () => {
    const pages = build(kind, createLargeProject(80)).split('<section');
    expect(toText(`<body>${pages[2]}`)).toMatch(/continued Net area Waste/);
  });
});

describe('the quote', () => {
  test('adds material, labor and tax up to the total', () => {
    const text = toText(
      build('quote', createTiledProject({ pricing: TILE_PRICING })),
    );
    expect(text).toContain('6 boxes $50.00 $300.00');
    expect(text).toContain('12.00 m² $20.00 $240.00');
    expect(text).toContain('Subtotal $540.00 Tax, 10% $54.00 Total $594.00');
  });

  test('shows quantities only when nothing has a price', () => {
    expect(toText(build('quote', createTiledProject()))).not.toMatch(
      /\$|Total/,
    );
  });

  test('says that the total is incomplete when a price is missing', () => {
    const lines = [
      { id: 'a', label: 'Removal', quantity: 1, unitPriceMinor: 100 },
    ];
    const text = toText(build('quote', createTiledProject({ lines })));
    expect(text).toContain('6 boxes Not priced');
    expect(text).toContain('Incomplete total $1.10');
  });

  test('has its date and its last valid day', () => {
    expect(toText(build('quote', createTiledProject()))).toContain(
      'Mar 10, 2027 Valid until Apr 9, 2027',
    );
  });

  test('ends with the terms and a signature line', () => {
    expect(toText(build('quote', createTiledProject()))).toMatch(
      /Half on order.*signature/,
    );
  });

  test('leaves out the notes for the installer', () => {
    const project = createSampleHome({ notes: 'Key is under the mat' });
    expect(build('quote', project)).not.toContain('Key is under the mat');
  });
});

describe('the installer copy', () => {
  test('shows no price', () => {
    expect(toText(build('installer', createSampleHome()))).not.toContain('$');
  });

  test('lists the starred cut first under its own number', () => {
    const home = createSampleHome();
    const { productId, cuts } = Object.values(getRollPlans(home.plan))[0]
      .rollPlan;
    const { plan } = setFirstCut(home.plan, { productId, cutId: cuts[1].id });
    expect(toText(build('installer', { ...home, plan }))).toContain(
      'Goes to Pattern 2 ★ First cut',
    );
  });

  test('lists equal wall stacks of a room once', () => {
    expect(build('installer', createSampleHome())).toContain('Bath, all walls');
  });

  test('leaves out a band that lies above a lowered ceiling', () => {
    const home = createSampleHome();
    const rooms = home.plan.rooms.map(room => ({ ...room, wallHeightMm: 500 }));
    const project = { ...home, plan: { ...home.plan, rooms } };
    expect(toText(build('installer', project))).not.toContain('500 mm 500 mm');
  });

  test('divides a long note without spaces between whole characters', () => {
    const notes = `${'床'.repeat(999)}🏠${'床'.repeat(500)}`;
    expect(build('installer', createSampleHome({ notes }))).toContain('🏠');
  });

  test('enlarges a level that is too large for one page', () => {
    expect(build('installer', createLargeProject(40))).toContain(
      'Seam plan, part 1 of',
    );
  });
});

test('only the installer copy flags a room with "Check measurements"', () => {
  const project = createTiledProject();
  const rooms = [{ ...project.plan.rooms[0], closingGapMm: 60 }];
  const flagged = { ...project, plan: { ...project.plan, rooms } };

  expect(build('installer', flagged)).toContain('Check measurements');
  expect(build('quote', flagged)).not.toContain('Check measurements');
});
