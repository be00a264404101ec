// A region is `{ outline, holes }` on the plan. Its outline is clockwise on
// screen and its holes are counterclockwise, so the outward normal of every
// edge points away from the region.
import {
  ClipType,
  EndType,
  FillRule,
  JoinType,
  PolyTree64,
  booleanOpWithPolyTree,
  inflatePaths,
} from 'clipper2-ts';

// Clipper works in integers; this keeps a tenth of a millimeter.
const UNITS_PER_MM = 10;
const MITER_LIMIT = 3;

const toPaths = polygons =>
  polygons.map(polygon =>
    polygon.map(({ x, y }) => ({
      x: Math.round(x * UNITS_PER_MM),
      y: Math.round(y * UNITS_PER_MM),
    })),
  );
const toPolygon = path =>
  path.map(({ x, y }) => ({ x: x / UNITS_PER_MM, y: y / UNITS_PER_MM }));
const listChildren = node =>
  Array.from({ length: node.count }, (_, index) => node.child(index));

function collectRegions(parent) {
  return listChildren(parent).flatMap(node => {
    const holes = listChildren(node);
    return [
      {
        outline: toPolygon(node.polygon),
        holes: holes.map(hole => toPolygon(hole.polygon)),
      },
      ...holes.flatMap(collectRegions),
    ];
  });
}

function clipPolygons(clipType, subjects, clips) {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(
    clipType,
    toPaths(subjects),
    toPaths(clips),
    tree,
    FillRule.Positive,
  );
  return collectRegions(tree);
}

/** Returns the outlines and holes of `regions` as one list of polygons. */
export function listRegionPolygons(regions) {
  return regions.flatMap(({ outline, holes }) => [outline, ...holes]);
}

/** Returns the regions of `subjects` outside `clips`. */
export function subtractPolygons(subjects, clips) {
  return clipPolygons(ClipType.Difference, subjects, clips);
}

/** Returns the regions of `subjects` inside `clips`. */
export function intersectPolygons(subjects, clips) {
  return clipPolygons(ClipType.Intersection, subjects, clips);
}

/** Returns the merged polygons grown by `distanceMm`, or shrunk if it is negative. */
export function inflatePolygons(polygons, distanceMm) {
  return inflatePaths(
    toPaths(polygons),
    distanceMm * UNITS_PER_MM,
    JoinType.Miter,
    EndType.Polygon,
    MITER_LIMIT,
  ).map(toPolygon);
}
