import * as v from 'valibot';
import { MAX_CORNER_COUNT } from '../../constants/limits';
import {
  allowNull,
  idField,
  numberField,
  pointField,
  positiveField,
  sizeField,
} from './fields';
import { roomRollOptionsSchema } from './rollPlanSchema';

const sourceField = v.picklist(['typed', 'meter']);

const wallSchema = v.looseObject({
  id: idField,
  lengthMm: positiveField,
  source: v.nullable(sourceField),
  arcRiseMm: numberField,
  wallStack: v.array(
    v.looseObject({ id: idField, productId: idField, heightMm: positiveField }),
  ),
});

const cutoutSchema = v.looseObject({
  id: idField,
  kind: v.picklist(['rectangle', 'circle']),
  center: pointField,
  widthMm: positiveField,
  depthMm: positiveField,
  angleRad: numberField,
});

const layoutSchema = v.looseObject({
  pattern: v.picklist(['straight', 'offset', 'diagonal', 'herringbone']),
  angleRad: numberField,
});

export const roomSchema = v.pipe(
  v.looseObject({
    id: idField,
    levelId: idField,
    name: v.string(),
    note: allowNull(v.string()),
    vertices: v.pipe(
      v.array(pointField),
      v.minLength(3),
      v.maxLength(MAX_CORNER_COUNT),
    ),
    walls: v.array(wallSchema),
    wallHeightMm: positiveField,
    productId: allowNull(idField),
    wastePct: allowNull(sizeField),
    closingGapMm: numberField,
    isGapAccepted: v.boolean(),
    cutouts: v.array(cutoutSchema),
    layout: allowNull(layoutSchema),
    rollOptions: allowNull(roomRollOptionsSchema),
    hasSketchedAngle: v.optional(v.boolean()),
    firstCutPoint: v.optional(pointField),
  }),
  v.check(room => room.walls.length === room.vertices.length),
);

export const doorSchema = v.looseObject({
  id: idField,
  kind: v.picklist(['door', 'opening']),
  wallId: idField,
  adjoiningWallId: allowNull(idField),
  offsetMm: numberField,
  widthMm: positiveField,
  heightMm: positiveField,
  depthMm: sizeField,
  hinge: v.picklist(['start', 'end']),
  swing: v.picklist(['in', 'out']),
});

export const outlineDraftSchema = v.looseObject({
  levelId: idField,
  origin: pointField,
  walls: v.pipe(
    v.array(
      v.looseObject({
        lengthMm: positiveField,
        angleRad: numberField,
        source: sourceField,
      }),
    ),
    v.maxLength(MAX_CORNER_COUNT),
  ),
});
