import fc from 'fast-check';
import { createLargeProject } from '../../../dev/samples/createLargeProject';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { doBoundsOverlap } from '../geometry/bounds';
import { formatDetailLength } from '../units/formatLength';
import { arrangeLevels } from './arrangeLevels';
import { listDimensionGroups, placeDimensions } from './dimensions';
import { getCameraPose, getInitialOrbit } from './orbit';
import { PROJECT_SCOPE } from './scopes';
import { layOutText } from './strokeFont';

const viewport = { width: 390, height: 560 };

function placeAll({ plan }) {
  const { levels, size } = arrangeLevels(plan, PROJECT_SCOPE);
  const initialOrbit = getInitialOrbit(PROJECT_SCOPE);
  const pose = getCameraPose(initialOrbit, { size, viewport, initialOrbit });
  return placeDimensions(
    listDimensionGroups(plan, levels, 'metric'),
    pose,
    viewport,
  );
}

it('labels each band once for a room whose walls share a stack', () => {
  expect(
    placeAll(createSampleHome()).map(({ labels }) => labels.length),
  ).toEqual([3]);
});

it('never overlaps the labels of two rooms', () => {
  const bounds = placeAll(createLargeProject(60)).map(
    placement => placement.bounds,
  );
  const overlapCounts = bounds.map(
    first => bounds.filter(second => doBoundsOverlap(first, second)).length,
  );
  expect(new Set(overlapCounts)).toEqual(new Set([1]));
});

it('has a glyph for every character of a formatted length', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10000 }),
      fc.constantFrom('metric', 'imperial'),
      (lengthMm, units) =>
        layOutText(formatDetailLength(lengthMm, units), 10)
          .segments.flat()
          .every(Number.isFinite),
    ),
    { seed: 9 },
  );
});
