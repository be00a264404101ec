import { useThree } from '@react-three/fiber';
import { useEffect, useImperativeHandle } from 'react';
import DimensionOverlay from './DimensionOverlay';
import LevelModel from './LevelModel';
import { BACKDROP_MATERIAL } from './materials';
import OrbitCamera from './OrbitCamera';
import { renderSnapshot } from './renderSnapshot';

/** Everything inside the GL canvas. `ref` receives `{ renderSnapshot }`. */
export default function SceneContent({
  ref,
  plan,
  levels,
  rollPlans,
  switches,
  units,
  stage,
  orbitStore,
  onContextLost,
}) {
  const getState = useThree(state => state.get);
  const canvas = useThree(state => state.gl.domElement);

  useImperativeHandle(
    ref,
    () => ({ renderSnapshot: () => renderSnapshot(getState()) }),
    [getState],
  );

  useEffect(() => {
    canvas.addEventListener('webglcontextlost', onContextLost);
    return () => canvas.removeEventListener('webglcontextlost', onContextLost);
  }, [canvas, onContextLost]);

  // Removing an object does not request a frame by itself.
  useEffect(() => {
    getState().invalidate();
  }, [getState, switches]);

  return (
    <>
      <mesh frustumCulled={false} renderOrder={-1}>
        <planeGeometry args={[2, 2]} />
        <shaderMaterial args={[BACKDROP_MATERIAL]} />
      </mesh>
      <OrbitCamera orbitStore={orbitStore} stage={stage}>
        {pose => (
          <>
            {levels.map(level => (
              <LevelModel
                key={level.id}
                plan={plan}
                level={level}
                rollPlans={rollPlans}
                switches={switches}
                eye={pose.eyeOnPlan}
              />
            ))}
            {switches.areDimensionsVisible && (
              <DimensionOverlay
                plan={plan}
                levels={levels}
                units={units}
                pose={pose}
                viewport={stage.viewport}
              />
            )}
          </>
        )}
      </OrbitCamera>
    </>
  );
}
