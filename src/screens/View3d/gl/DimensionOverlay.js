import { useEffect, useMemo } from 'react';
import {
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  PlaneGeometry,
} from 'three';
import {
  listDimensionGroups,
  listDimensionStrokes,
  placeDimensions,
} from '../../../domain/scene/dimensions';
import { createStrokeMaterial } from './materials';

const TOPMOST_RENDER_ORDER = 10;

function createStrokeGeometry(strokes) {
  const segments = new Float32Array(4 * strokes.length);
  const colorsAndRadii = new Float32Array(4 * strokes.length);
  strokes.forEach(({ segment, color, radius }, index) => {
    segments.set(segment, 4 * index);
    colorsAndRadii.set(color, 4 * index);
    colorsAndRadii[4 * index + 3] = radius;
  });
  const geometry = new InstancedBufferGeometry().copy(new PlaneGeometry(2, 2));
  geometry.instanceCount = strokes.length;
  return geometry
    .setAttribute('segment', new InstancedBufferAttribute(segments, 4))
    .setAttribute(
      'colorAndRadius',
      new InstancedBufferAttribute(colorsAndRadii, 4),
    );
}

/** The bands' heights. They are drawn in GL, so snapshots include them. */
export default function DimensionOverlay({
  plan,
  levels,
  units,
  pose,
  viewport,
}) {
  const groups = useMemo(
    () => listDimensionGroups(plan, levels, units),
    [plan, levels, units],
  );
  const material = useMemo(() => createStrokeMaterial(viewport), [viewport]);
  const geometry = useMemo(
    () =>
      createStrokeGeometry(
        listDimensionStrokes(placeDimensions(groups, pose, viewport)),
      ),
    [groups, pose, viewport],
  );
  useEffect(() => () => geometry.dispose(), [geometry]);

  return (
    <mesh
      geometry={geometry}
      frustumCulled={false}
      renderOrder={TOPMOST_RENDER_ORDER}
    >
      <shaderMaterial args={[material]} />
    </mesh>
  );
}
