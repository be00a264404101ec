import {
  createCarpet,
  createDoorBetween,
  createJob,
  createRectangle,
  createTile,
  estimateJob,
} from '../../../test/estimateFixtures';

const carpet = createCarpet();
const tile = createTile();

function estimateTwoRooms(leftProduct, rightProduct, pricing) {
  const rooms = [
    createRectangle(leftProduct),
    createRectangle(rightProduct, { leftMm: 4000 }),
  ];
  return estimateJob({
    products: [...new Set([leftProduct, rightProduct])],
    rooms,
    doors: [createDoorBetween(...rooms)],
    pricing,
  });
}

function findMeasures(estimate, kind) {
  return estimate.accessories.find(accessory => accessory.kind === kind)
    ?.measures;
}

test('tack strip is the perimeter of carpeted rooms less doors', () => {
  expect(findMeasures(estimateTwoRooms(carpet, tile), 'tackStrip')).toEqual({
    lengthMm: 13200,
  });
});

test('baseboard loses a shared door on both sides', () => {
  expect(findMeasures(estimateTwoRooms(carpet, tile), 'baseboard')).toEqual({
    lengthMm: 26400,
  });
});

test('tack strip also runs around a cut-out', () => {
  const cutouts = [
    {
      id: 'hearth',
      kind: 'rectangle',
      center: { x: 2000, y: 1500 },
      widthMm: 1000,
      depthMm: 500,
      angleRad: 0,
    },
  ];
  const estimate = estimateJob({
    products: [carpet],
    rooms: [createRectangle(carpet, { cutouts })],
  });
  expect(findMeasures(estimate, 'tackStrip')).toEqual({ lengthMm: 17000 });
});

test('a door between different products takes one transition', () => {
  expect(findMeasures(estimateTwoRooms(carpet, tile), 'transitions')).toEqual({
    count: 1,
  });
});

test('a door between rooms of one product takes no transition', () => {
  expect(
    findMeasures(estimateTwoRooms(tile, tile), 'transitions'),
  ).toBeUndefined();
});

test('a door between rooms of one carpet takes seam tape', () => {
  expect(findMeasures(estimateTwoRooms(carpet, carpet), 'seamTape')).toEqual({
    lengthMm: 800,
  });
});

test('a room wider than the roll takes seam tape along its seam', () => {
  const rooms = [createRectangle(carpet, { widthMm: 6000, depthMm: 5000 })];
  expect(
    findMeasures(estimateJob({ products: [carpet], rooms }), 'seamTape')
      .lengthMm,
  ).toBeCloseTo(6000);
});

test('underlay covers carpet but not tile', () => {
  expect(findMeasures(estimateTwoRooms(carpet, tile), 'underlay')).toEqual({
    areaMm2: 12e6,
  });
});

test('only accessories that are switched on are charged', () => {
  const price = { amountMinor: 200, unit: 'm' };
  const accessories = {
    ...createJob().pricing.accessories,
    tackStrip: { isEnabled: true, price },
    baseboard: { isEnabled: false, price },
  };
  expect(
    estimateTwoRooms(carpet, tile, { accessories }).totals.accessoriesMinor,
  ).toBe(2640);
});

describe('underlying products', () => {
  const underlayer = { name: 'Pad', coverageMm2: 10e6 };
  const estimate = estimateTwoRooms(
    createCarpet({ underlayer }),
    createCarpet({ underlayer }),
  );

  test('two products with the same one share a rounded order', () => {
    expect(findMeasures(estimate, 'underlayer')).toEqual({ count: 3 });
  });

  test('their floor is not counted again as underlay', () => {
    expect(findMeasures(estimate, 'underlay')).toBeUndefined();
  });
});
