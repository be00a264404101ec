import {
  createCarpet,
  createDoorBetween,
  createFlight,
  createPrices,
  createRectangle,
  createTile,
  estimateJob,
} from '../../../test/estimateFixtures';

describe('boxed goods', () => {
  const tile = createTile();

  test('orders 11 boxes for 25 m² with 10% waste', () => {
    const rooms = [createRectangle(tile, { widthMm: 5000, depthMm: 5000 })];
    expect(estimateJob({ products: [tile], rooms }).orders[0].quantity).toBe(
      11,
    );
  });

  test('rounds up once over all rooms', () => {
    // Each room takes 5.28 boxes.
    const rooms = [
      createRectangle(tile),
      createRectangle(tile, { leftMm: 5000 }),
    ];
    expect(estimateJob({ products: [tile], rooms }).orders[0].quantity).toBe(
      11,
    );
  });

  test("applies a room's waste override, even of zero", () => {
    const rooms = [createRectangle(tile, { wastePct: 0 })];
    const [usage] = estimateJob({ products: [tile], rooms }).orders[0].usages;
    expect(usage.quantity).toBeCloseTo(12 / 2.5);
  });

  test('prefers the coverage printed on the carton', () => {
    const product = createTile({ boxCoverageMm2: 2e6 });
    const rooms = [createRectangle(product)];
    expect(estimateJob({ products: [product], rooms }).orders[0].quantity).toBe(
      7,
    );
  });

  test('omits a product that nothing uses', () => {
    expect(
      estimateJob({ products: [tile], rooms: [createRectangle(null)] }).orders,
    ).toEqual([]);
  });
});

describe('wall tile', () => {
  const tile = createTile();
  const room = createRectangle(null, { wastePct: 50 });
  room.walls[1].wallStack = [
    { id: 'band', productId: tile.id, heightMm: 1200 },
  ];
  const estimate = estimateJob({
    products: [tile],
    rooms: [room],
    doors: [createDoorBetween(room, null)],
  });

  test('counts the band less its door', () => {
    expect(estimate.orders[0].netAreaMm2).toBeCloseTo(2.64e6);
  });

  test("takes the product's waste, not the floor's override", () => {
    expect(estimate.orders[0].wastePct).toBeCloseTo(10);
  });

  test('leaves the floor area unchanged', () => {
    expect(estimate.netAreaMm2).toBe(12e6);
  });
});

describe('roll goods', () => {
  test('orders the cuts and reports what they leave over as waste', () => {
    const carpet = createCarpet();
    const [order] = estimateJob({
      products: [carpet],
      rooms: [createRectangle(carpet)],
    }).orders;
    expect(order.quantity).toBeCloseTo(4075);
    expect(order.wastePct).toBeCloseTo((16.3 / 12 - 1) * 100);
  });

  test('adds an extra allowance to the order but not to the cuts', () => {
    const carpet = createCarpet({ wastePct: 4 });
    const [order] = estimateJob({
      products: [carpet],
      rooms: [createRectangle(carpet)],
    }).orders;
    expect(order.quantity).toBeCloseTo(4238);
    expect(order.rollPlan.totalLengthMm).toBeCloseTo(4075);
  });

  test('divides the roll in proportion to piece area', () => {
    const carpet = createCarpet();
    const { locations } = estimateJob({
      products: [carpet],
      rooms: [createRectangle(carpet)],
      stairs: [createFlight(carpet)],
    });
    const roomPiecesMm2 = 4075 * 3075;
    const stairsPiecesMm2 = 12 * 530 * 975;
    expect(locations[0].usages[0].quantity).toBeCloseTo(
      ((4075 + 1590) * roomPiecesMm2) / (roomPiecesMm2 + stairsPiecesMm2),
    );
  });
});

describe('prices', () => {
  function estimateRoom(product, fields) {
    return estimateJob({
      products: [product],
      rooms: [createRectangle(product)],
      ...fields,
    });
  }
  const perSquareMeter = amountMinor => ({ amountMinor, unit: 'm2' });

  test('has no totals without prices', () => {
    expect(estimateRoom(createTile()).totals).toBeNull();
  });

  test.each([
    ['m2', 16.3],
    ['yd2', 19.5],
    ['ft2', 175.46],
    ['m', 4.08],
    ['ft', 13.37],
  ])('bills 4075 mm of a 4 m roll per %s as %d', (unit, quantity) => {
    const pricing = createPrices({ material: { amountMinor: 1000, unit } });
    expect(estimateRoom(createCarpet({ pricing })).charges[0]).toMatchObject({
      quantity,
      amountMinor: Math.round(quantity * 1000),
    });
  });

  test('prices material on whole boxes and labor on net area', () => {
    const pricing = createPrices({
      material: perSquareMeter(2000),
      labor: perSquareMeter(1000),
    });
    expect(estimateRoom(createTile({ pricing })).totals).toMatchObject({
      materialMinor: 6 * 2.5 * 2000,
      laborMinor: 12 * 1000,
    });
  });

  test('charges steps at the step rate and only the landing by area', () => {
    const carpet = createCarpet({
      pricing: createPrices({
        labor: perSquareMeter(1000),
        stepLaborMinor: 500,
      }),
    });
    const stairs = [
      createFlight(carpet, {
        kind: 'landing',
        landingLengthMm: 1000,
        landingWidthMm: 1000,
      }),
    ];
    expect(estimateJob({ products: [carpet], stairs }).totals.laborMinor).toBe(
      12 * 500 + 1000,
    );
  });

  test('charges stairs by area without a step rate', () => {
    const carpet = createCarpet({
      pricing: createPrices({ labor: perSquareMeter(1000) }),
    });
    expect(
      estimateJob({ products: [carpet], stairs: [createFlight(carpet)] }).totals
        .laborMinor,
    ).toBe(4920);
  });

  test('marks the total incomplete when a material has no price', () => {
    const pricing = createPrices({ labor: perSquareMeter(1000) });
    expect(estimateRoom(createTile({ pricing })).totals.isComplete).toBe(false);
  });

  test('treats a price of zero as a price', () => {
    const pricing = createPrices({ material: perSquareMeter(0) });
    expect(estimateRoom(createTile({ pricing })).totals.isComplete).toBe(true);
  });

  test('ignores prices in another currency', () => {
    const pricing = createPrices({
      currency: 'JPY',
      material: perSquareMeter(2000),
    });
    expect(estimateRoom(createTile({ pricing })).totals).toBeNull();
  });
});
