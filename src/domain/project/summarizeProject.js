import { SCHEMA_VERSION } from '../../constants/storage';
import { memoizeLatest } from '../../utils/memoize';
import { buildThumbnail } from '../drawing/buildThumbnail';
import { sumRoomAreas } from '../plan/roomGeometry';

const summarizePlan = memoizeLatest(plan => ({
  roomCount: plan.rooms.length,
  areaMm2: sumRoomAreas(plan, plan.rooms),
  thumbnail: buildThumbnail(plan),
}));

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
    photoCount: project.photos.length,
    ...summarizePlan(plan),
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
