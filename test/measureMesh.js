/** Returns a scene mesh's triangles, each as three `[x, y, z]` points. */
export function listTriangles({ attributes, indices }) {
  const getPoint = index => [
    ...attributes.position.array.subarray(3 * index, 3 * index + 3),
  ];
  return Array.from({ length: indices.length / 3 }, (_, triangleIndex) =>
    [0, 1, 2].map(corner => getPoint(indices[3 * triangleIndex + corner])),
  );
}

/** Returns a triangle's normal, whose length is twice its area. */
export function computeNormal([origin, ...corners]) {
  const [a, b] = corners.map(corner =>
    corner.map((value, axis) => value - origin[axis]),
  );
  return [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
  ];
}

export function computeMeshArea(mesh) {
  return listTriangles(mesh).reduce(
    (areaMm2, triangle) => areaMm2 + Math.hypot(...computeNormal(triangle)) / 2,
    0,
  );
}
