import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { panOrbit, rotateOrbit, zoomOrbit } from '../../domain/scene/orbit';

/** One finger orbits; two fingers pan and zoom. */
export function useOrbitGesture(orbitStore, stage) {
  return useMemo(() => {
    const drag = Gesture.Pan()
      .averageTouches(true)
      // three renders on the JavaScript thread, so the callbacks run there.
      .runOnJS(true)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        const moveOrbit = numberOfPointers > 1 ? panOrbit : rotateOrbit;
        orbitStore.setState(orbit =>
          moveOrbit(orbit, { x: changeX, y: changeY }, stage),
        );
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        orbitStore.setState(orbit => zoomOrbit(orbit, scaleChange, stage)),
      );
    return Gesture.Simultaneous(drag, pinch);
  }, [orbitStore, stage]);
}
