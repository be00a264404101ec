import { computeBounds, listBoundsCorners } from '../../geometry/bounds';
import { getRoomBounds } from '../../plan/roomGeometry';

/**
 * Groups `rooms` by the cells of a grid over `bounds`, whose cells are at most
 * `maxWidthMm` × `maxDepthMm`. Returns the bounds of each group in
 * reading order. A room belongs whole to the cell that holds its center.
 */
export function splitLevel(rooms, bounds, { maxWidthMm, maxDepthMm }) {
  const widthMm = bounds.maxX - bounds.minX;
  const depthMm = bounds.maxY - bounds.minY;
  const columnCount = Math.ceil(widthMm / maxWidthMm);
  const rowCount = Math.ceil(depthMm / maxDepthMm);
  const roomsByCellIndex = new Map();

  for (const room of rooms) {
    const { minX, maxX, minY, maxY } = getRoomBounds(room);
    const xRatio = ((minX + maxX) / 2 - bounds.minX) / widthMm;
    const yRatio = ((minY + maxY) / 2 - bounds.minY) / depthMm;
    const cellIndex =
      Math.floor(yRatio * rowCount) * columnCount +
      Math.floor(xRatio * columnCount);
    roomsByCellIndex.set(cellIndex, [
      ...(roomsByCellIndex.get(cellIndex) ?? []),
      room,
    ]);
  }

  return [...roomsByCellIndex]
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([, cellRooms]) =>
      computeBounds(
        cellRooms.flatMap(room => listBoundsCorners(getRoomBounds(room))),
      ),
    );
}
