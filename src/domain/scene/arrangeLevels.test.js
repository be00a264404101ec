import { listRectangleCorners } from '../../../dev/samples/planParts';
import {
  LEVEL,
  createScenePlan,
  createSceneRoom,
} from '../../../test/createScenePlan';
import { arrangeLevels } from './arrangeLevels';
import { PROJECT_SCOPE, listScopes } from './scopes';

const UPSTAIRS = { id: 'upstairs', name: 'Upstairs' };
const CORNERS = listRectangleCorners(1000, 1000, 5000, 4000);
const LOUNGE = createSceneRoom(CORNERS, { name: 'Lounge' });
const BEDROOM = createSceneRoom(CORNERS, {
  name: 'Bedroom',
  levelId: UPSTAIRS.id,
});
const PLAN = createScenePlan([LOUNGE, BEDROOM], {
  levels: [LEVEL, UPSTAIRS, { id: 'attic', name: 'Attic' }],
});

it('centers a single room on the origin', () => {
  expect(arrangeLevels(PLAN, { kind: 'room', id: LOUNGE.id })).toEqual({
    size: { widthMm: 4000, heightMm: 2400, depthMm: 3000 },
    levels: [
      {
        id: LEVEL.id,
        rooms: [LOUNGE],
        stairs: [],
        offset: { x: -3000, y: -2500 },
      },
    ],
  });
});

it('shows only the chosen level', () => {
  const { levels } = arrangeLevels(PLAN, { kind: 'level', id: UPSTAIRS.id });
  expect(levels.flatMap(level => level.rooms)).toEqual([BEDROOM]);
});

it('sets the upper level clear behind the lower one', () => {
  const [lower, upper] = arrangeLevels(PLAN, PROJECT_SCOPE).levels;
  expect(upper.offset.y + 4000).toBeLessThan(lower.offset.y + 1000);
});

it('offers each level that has contents, followed by its rooms', () => {
  expect(listScopes(PLAN).map(({ name }) => name)).toEqual([
    'Everything',
    'Ground floor',
    'Lounge',
    'Upstairs',
    'Bedroom',
  ]);
});
