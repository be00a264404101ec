import { StyleSheet, View } from 'react-native';
import PlanDrawing from '../../../components/PlanDrawing';
import {
  colors,
  planColors,
  radii,
  shadows,
  spacing,
} from '../../../constants/theme';
import { convertToScreenPoint } from '../../../domain/drawing/viewport';

const DIAMETER = 104;
const MAGNIFICATION = 1.6;
const FINGER_CLEARANCE = 44;

/** Magnifies the plan around `point` above the finger, or beside it at the top. */
export default function Loupe({ drawing, point, viewport, canvasWidth }) {
  const scale = viewport.scale * MAGNIFICATION;
  const finger = convertToScreenPoint(point, viewport);
  const top = finger.y - FINGER_CLEARANCE - DIAMETER;
  const sideOffset =
    (finger.x > canvasWidth / 2 ? -1 : 1) * (FINGER_CLEARANCE + DIAMETER / 2);
  const left = finger.x - DIAMETER / 2 + (top < 0 ? sideOffset : 0);
  const position = {
    top: Math.max(top, spacing.xs),
    left: Math.min(Math.max(left, 0), canvasWidth - DIAMETER),
  };
  return (
    <View style={[styles.frame, position]}>
      <View style={styles.lens}>
        <PlanDrawing
          drawing={{ shapes: drawing.shapes, labels: [] }}
          viewport={{
            x: DIAMETER / 2 - point.x * scale,
            y: DIAMETER / 2 - point.y * scale,
            scale,
          }}
          width={DIAMETER}
          height={DIAMETER}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.round,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  lens: {
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: planColors.canvas,
  },
});
