/** Returns the `[min, max]` ranges inside the polygon on one scan line. */
export function listInteriorRanges(vertices, scanAxis, position) {
  const rangeAxis = scanAxis === 'y' ? 'x' : 'y';
  const crossings = [];
  let start = vertices[vertices.length - 1];
  for (const end of vertices) {
    if (start[scanAxis] > position !== end[scanAxis] > position) {
      const ratio =
        (position - start[scanAxis]) / (end[scanAxis] - start[scanAxis]);
      crossings.push(
        start[rangeAxis] + ratio * (end[rangeAxis] - start[rangeAxis]),
      );
    }
    start = end;
  }
  crossings.sort((a, b) => a - b);
  const ranges = [];
  for (let index = 0; index + 1 < crossings.length; index += 2) {
    ranges.push([crossings[index], crossings[index + 1]]);
  }
  return ranges;
}
