import { useEffect, useMemo } from 'react';
import { BufferAttribute, BufferGeometry } from 'three';

function createGeometry({ attributes, indices }) {
  const geometry = new BufferGeometry();
  for (const [name, { array, itemSize }] of Object.entries(attributes)) {
    geometry.setAttribute(name, new BufferAttribute(array, itemSize));
  }
  return indices
    ? geometry.setIndex(new BufferAttribute(indices, 1))
    : geometry;
}

/** Draws a mesh of `domain/scene`; one without indices is line segments. */
export default function SceneMesh({ mesh, material, renderOrder = 0 }) {
  const geometry = useMemo(() => createGeometry(mesh), [mesh]);
  useEffect(() => () => geometry.dispose(), [geometry]);

  const Primitive = mesh.indices ? 'mesh' : 'lineSegments';
  return (
    <Primitive
      geometry={geometry}
      renderOrder={renderOrder}
      visible={mesh.attributes.position.array.length > 0}
    >
      <shaderMaterial args={[material]} />
    </Primitive>
  );
}
