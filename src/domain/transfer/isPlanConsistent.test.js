import fc from 'fast-check';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import {
  applyGeneratedEdit,
  planEditArbitrary,
} from '../../../test/planEditArbitrary';
import { isPlanConsistent } from './isPlanConsistent';

const { plan: samplePlan } = createSampleHome();

test('every plan that the editor can produce is accepted', () => {
  fc.assert(
    fc.property(
      fc.array(planEditArbitrary, { maxLength: 20, size: 'max' }),
      edits => {
        const plan = edits.reduce(
          (current, edit) => applyGeneratedEdit(current, edit).plan ?? current,
          samplePlan,
        );
        return isPlanConsistent(plan);
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

test.each([
  ['a room on a missing level', { levels: [{ id: 'other', name: 'Other' }] }],
  [
    'two walls with one id',
    { rooms: [...samplePlan.rooms, samplePlan.rooms[0]] },
  ],
  [
    'a roll 1 mm wide',
    { products: [{ ...samplePlan.products[0], rollWidthMm: 1 }] },
  ],
])('%s is refused', (_, changes) => {
  expect(isPlanConsistent({ ...samplePlan, ...changes })).toBe(false);
});
