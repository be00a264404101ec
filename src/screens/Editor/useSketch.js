import { useState } from 'react';
import { showError } from '../../components/messages';
import { addPolygonRoom } from '../../domain/plan/addRoom';
import { addSketchCorner } from '../../domain/editing/addSketchCorner';
import { useServices } from '../../hooks/useServices';

const NO_POINTS = [];

/** The corners tapped with the Draw tool. `onAdded` gets the new room's result. */
export function useSketch({
  plan,
  levelId,
  units,
  gridMm,
  applyEdit,
  onAdded,
}) {
  const { haptics } = useServices();
  const [points, setPoints] = useState(NO_POINTS);

  function close() {
    const result = applyEdit(current =>
      addPolygonRoom(current, { levelId, vertices: points, units }),
    );
    if (result.plan) {
      onAdded(result);
    }
  }

  function addCorner({ point, toleranceMm }) {
    const result = addSketchCorner(plan, {
      levelId,
      points,
      point,
      toleranceMm,
      gridMm,
    });
    if (result.errorCode) {
      showError(result.message);
    } else if (result.isClosed) {
      close();
    } else {
      haptics.playSelection();
      setPoints(result.points);
    }
  }

  return {
    points,
    addCorner,
    close,
    removeLastCorner: () => setPoints(points.slice(0, -1)),
    clear: () => setPoints(NO_POINTS),
  };
}
