import { validatePolygon } from '../../src/domain/geometry/validatePolygon';
import { createRoom } from '../../src/domain/plan/createRoom';
import { createProject } from '../../src/domain/project/createProject';
import { SAMPLE_SETTINGS } from './createSampleProducts';

/**
 * Converts a surveyed plan, `{ id, rooms: [{ name, vertices }] }` in millimeters
 * with y up, to a project. Throws if a room is not a simple polygon.
 */
export function convertFloorPlan(floorPlan) {
  const project = createProject({ name: floorPlan.id }, SAMPLE_SETTINGS);
  const rooms = floorPlan.rooms.map(({ name, vertices }) => {
    const errorCode = validatePolygon(vertices);
    if (errorCode) {
      throw new Error(
        `Room "${name}" of ${floorPlan.id} is invalid: ${errorCode}.`,
      );
    }
    return createRoom({
      name,
      levelId: project.plan.levels[0].id,
      vertices: vertices.map(({ x, y }) => ({ x, y: 0 - y })),
      source: 'typed',
    });
  });
  return { ...project, plan: { ...project.plan, rooms } };
}
