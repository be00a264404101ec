import { useThree } from '@react-three/fiber';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { FIELD_OF_VIEW_DEG, getCameraPose } from '../../../domain/scene/orbit';

/** Points the camera as `orbitStore` says, and renders `children(pose)`. */
export default function OrbitCamera({ orbitStore, stage, children }) {
  const camera = useThree(state => state.camera);
  const invalidate = useThree(state => state.invalidate);
  const orbit = useStore(orbitStore);
  const pose = useMemo(() => getCameraPose(orbit, stage), [orbit, stage]);

  useLayoutEffect(() => {
    camera.fov = FIELD_OF_VIEW_DEG;
    camera.near = pose.nearMm;
    camera.far = pose.farMm;
    camera.position.set(...pose.eye);
    camera.lookAt(...pose.target);
    camera.updateProjectionMatrix();
    invalidate();
  }, [camera, invalidate, pose]);

  return children(pose);
}
