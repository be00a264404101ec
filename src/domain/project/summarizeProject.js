import { SCHEMA_VERSION } from '../../constants/storage';
import { buildThumbnail } from '../drawing/buildThumbnail';
import { sumRoomAreas } from '../plan/roomGeometry';

/** Returns the small record from which Home shows a project. */
export function summarizeProject(project) {
  const { schemaVersion, id, name, customerName, tagIds, updatedAt, plan } =
    project;
  return {
    schemaVersion,
    id,
    name,
    customerName,
    tagIds,
    updatedAt,
    roomCount: plan.rooms.length,
    areaMm2: sumRoomAreas(plan, plan.rooms),
    photoCount: project.photos.length,
    thumbnail: buildThumbnail(plan),
  };
}

/** Stands in on Home for a project whose record and summary both fail validation. */
export function createUnreadableSummary(projectId) {
  return {
    schemaVersion: SCHEMA_VERSION,
    id: projectId,
    name: 'Unreadable project',
    customerName: null,
    tagIds: [],
    updatedAt: new Date(0).toISOString(),
    roomCount: 0,
    areaMm2: 0,
    photoCount: 0,
    thumbnail: [],
  };
}
