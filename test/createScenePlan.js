import { createRoom } from '../src/domain/plan/createRoom';

export const LEVEL = { id: 'level', name: 'Ground floor' };

/** `corners` are `[x, y]` in millimeters; `fields` replace the room's own. */
export function createSceneRoom(corners, fields) {
  const vertices = corners.map(([x, y]) => ({ x, y }));
  return {
    ...createRoom({ name: 'Room', levelId: LEVEL.id, vertices }),
    ...fields,
  };
}

export function createScenePlan(rooms, fields) {
  return {
    levels: [LEVEL],
    rooms,
    doors: [],
    stairs: [],
    products: [],
    ...fields,
  };
}
