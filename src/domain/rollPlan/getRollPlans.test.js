import { createCarpetProject, starCut } from '../../../test/rollPlanFixtures';
import { createStairs, DEFAULT_STAIRS_SIZES } from '../stairs/createStairs';
import { buildRollPlanInput } from './buildRollPlanInput';
import { clearFirstCut, isFirstCutMissing } from './firstCut';
import { getRollPlans } from './getRollPlans';
import { hashSearchInput } from './hashSearchInput';
import { planRollCuts } from './planRollCuts';
import { setProductRollOptions, setRoomRollOptions } from './rollOptions';

const HOME = { Hall: [3000, 1200], Lounge: [6000, 5000], Study: [4500, 3000] };

const createPlan = (...details) => createCarpetProject(...details).plan;
const getRollPlan = (plan, results) =>
  getRollPlans(plan, results).carpet.rollPlan;
const setOptions = (plan, changes) =>
  setProductRollOptions(plan, { productId: 'carpet', changes }).plan;
const listNumbers = plan => getRollPlan(plan).cuts.map(cut => cut.number);

function searchPlan(plan) {
  const input = buildRollPlanInput(plan, plan.products[0]);
  const result = planRollCuts({ ...input, planningMethod: 'leastWaste' });
  return { carpet: { inputHash: hashSearchInput(input), ...result } };
}

describe('numbers and order', () => {
  test('cuts are numbered by length, then width', () => {
    expect(getRollPlan(createPlan(HOME)).cuts.map(cut => cut.id)).toEqual([
      'Lounge/0',
      'Lounge/1',
      'Study/0',
      'Hall/0',
    ]);
  });

  test('the starred cut comes first and keeps its number', () => {
    expect(listNumbers(starCut(createPlan(HOME), 'Study/0'))).toEqual([
      3, 1, 2, 4,
    ]);
  });

  test('clearing the star restores largest first', () => {
    const { plan } = clearFirstCut(starCut(createPlan(HOME), 'Study/0'));
    expect(listNumbers(plan)).toEqual([1, 2, 3, 4]);
  });

  test('the pieces of a shared cut are lettered largest first', () => {
    const plan = createPlan(
      { Hall: [5000, 1000], Study: [5000, 2500] },
      { rollOptions: { planningMethod: 'leastWaste' } },
    );
    const [cut] = getRollPlan(plan, searchPlan(plan)).cuts;
    expect(cut.pieces.map(piece => `${piece.label} ${piece.roomId}`)).toEqual([
      '1A Study',
      '1B Hall',
    ]);
  });

  test('a maximum roll length divides whole cuts among rolls', () => {
    const plan = setOptions(createPlan(HOME), { maxRollLengthMm: 11000 });
    expect(getRollPlan(plan).rolls.map(roll => roll.lengthMm)).toEqual([
      6075 + 4575,
      6075 + 3075,
    ]);
  });
});

describe('the star', () => {
  test('follows its cut when an edit changes the cut number', () => {
    const plan = starCut(
      createPlan({ ...HOME, Hall: [9000, 1200] }),
      'Study/0',
    );
    expect(getRollPlan(plan).cuts[0]).toMatchObject({
      id: 'Study/0',
      number: 4,
      isFirstCut: true,
    });
  });

  test('stays on the fill when the fill changes sides', () => {
    const { plan } = setRoomRollOptions(starCut(createPlan(HOME), 'Lounge/1'), {
      roomId: 'Lounge',
      changes: { seam: { pileAngleRad: 0, offsetMm: 1000 } },
    });
    expect(getRollPlan(plan).cuts[0]).toMatchObject({
      widthMm: 1075,
      isFirstCut: true,
    });
  });

  test('goes to the cut that holds its piece after a change of method', () => {
    const plan = setOptions(starCut(createPlan(HOME), 'Hall/0'), {
      planningMethod: 'leastWaste',
    });
    const [cut] = getRollPlan(plan, searchPlan(plan)).cuts;
    expect(cut.pieces.map(piece => piece.roomId)).toContain('Hall');
  });

  test('goes to the whole fill when the fill is no longer split', () => {
    const plan = starCut(createPlan(HOME), 'Lounge/1/2');
    expect(getRollPlan(plan).cuts[0].id).toBe('Lounge/1');
  });

  test('stays on its row of steps when a landing is added', () => {
    const flight = createStairs({
      ...DEFAULT_STAIRS_SIZES.metric,
      productId: 'carpet',
    });
    const straight = { ...createPlan({}), stairs: [flight] };
    const starred = starCut(straight, getRollPlan(straight).cuts[0].id);
    const landing = {
      kind: 'landing',
      landingLengthMm: 1800,
      landingWidthMm: 900,
    };
    const [cut] = getRollPlan({
      ...starred,
      stairs: [{ ...flight, ...landing }],
    }).cuts;
    expect(cut).toMatchObject({ isFirstCut: true, number: 2 });
  });

  test('is missing when its room no longer needs the strip', () => {
    const plan = starCut(createPlan({ Lounge: [6000, 3000] }), 'Lounge/1');
    expect(isFirstCutMissing(plan, getRollPlans(plan))).toBe(true);
  });

  test('is not missing while the search is running', () => {
    const plan = setOptions(
      starCut(createPlan({ Lounge: [6000, 3000] }), 'Lounge/1'),
      { planningMethod: 'leastWaste' },
    );
    expect(isFirstCutMissing(plan, getRollPlans(plan))).toBe(false);
  });
});

describe('rooms', () => {
  test('a seam runs the length of the room, one roll width from its wall', () => {
    const [room] = getRollPlan(createPlan({ Lounge: [6000, 5000] })).rooms;
    expect(room.seams).toEqual([
      { start: { x: 0, y: 4000 }, end: { x: 6000, y: 4000 }, lengthMm: 6000 },
    ]);
  });

  test('cross seams count toward the seam length', () => {
    const plan = createPlan(
      { Lounge: [6000, 5000] },
      { rollOptions: { planningMethod: 'leastWaste', pileAngleRad: 0 } },
    );
    expect(getRollPlan(plan, searchPlan(plan)).seamLengthMm).toBeCloseTo(
      6000 + 2 * 1000,
    );
  });

  test.each([
    [3925, []],
    [3926, ['Study']],
    [4000, ['Study']],
  ])(
    'a span of %d mm on a 4000 mm roll gives the tight fits %j',
    (depthMm, expectedIds) => {
      const plan = createPlan({ Study: [5000, depthMm] });
      expect(getRollPlan(plan).tightFitRoomIds).toEqual(expectedIds);
    },
  );

  test('a fill under 300 mm is pointed out', () => {
    const [room] = getRollPlan(createPlan({ Study: [5000, 4100] })).rooms;
    expect(room.hasNarrowFill).toBe(true);
  });

  test('a cut is no shorter than a measured wall that closing the room shortened', () => {
    const plan = createPlan({ Study: [3875, 3000] });
    const [room] = plan.rooms;
    const [first, ...others] = room.walls;
    const rooms = [
      { ...room, walls: [{ ...first, lengthMm: 4000 }, ...others] },
    ];
    expect(getRollPlan({ ...plan, rooms }).totalLengthMm).toBeCloseTo(4075);
  });

  test('the pattern allowance is what whole repeats add', () => {
    const plan = createPlan({ Study: [4000, 3000] }, { repeatMm: 500 });
    expect(getRollPlan(plan).cuts[0]).toMatchObject({
      repeatCount: 9,
      patternAllowanceMm: 4500 - 4075,
    });
  });

  test('sheet vinyl has no cross seams by default', () => {
    const plan = createPlan(HOME, { type: 'vinyl' });
    expect(buildRollPlanInput(plan, plan.products[0]).maxCrossSeamCount).toBe(
      0,
    );
  });
});

describe('search results', () => {
  test('the saving is known while the method is still Standard', () => {
    const plan = createPlan({ Study: [3900, 3000] });
    expect(getRollPlans(plan, searchPlan(plan)).carpet).toMatchObject({
      savingMm: 900,
      rollPlan: { totalLengthMm: 3975 },
    });
  });

  test('a result for other geometry is never shown', () => {
    const product = { rollOptions: { planningMethod: 'leastWaste' } };
    const results = searchPlan(createPlan({ Study: [3900, 3000] }, product));
    const edited = createPlan({ Study: [3900, 3001] }, product);
    expect(getRollPlans(edited, results).carpet).toMatchObject({
      isOptimizing: true,
      savingMm: null,
      rollPlan: { planningMethod: 'standard' },
    });
  });

  test('renaming a room keeps the result', () => {
    const plan = createPlan({ Study: [3900, 3000] });
    const rooms = [{ ...plan.rooms[0], name: 'Office' }];
    expect(
      getRollPlans({ ...plan, rooms }, searchPlan(plan)).carpet.savingMm,
    ).toBe(900);
  });
});
