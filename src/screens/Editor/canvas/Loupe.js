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

const DIAMETER_PX = 104;
const MAGNIFICATION = 1.6;
const FINGER_CLEARANCE_PX = 72;

function computePosition(finger, canvasWidth) {
  if (finger.y >= DIAMETER_PX + FINGER_CLEARANCE_PX) {
    return { top: spacing.sm, left: (canvasWidth - DIAMETER_PX) / 2 };
  }
  const farSide = finger.x < canvasWidth / 2 ? 'right' : 'left';
  return { top: finger.y + FINGER_CLEARANCE_PX, [farSide]: spacing.lg };
}

/**
 * Magnifies the plan around the finger's `point`. It stays at the top of the
 * canvas, clear of the lengths that change, and steps aside for the finger.
 */
export default function Loupe({ drawing, point, viewport, canvasWidth }) {
  const scale = viewport.scale * MAGNIFICATION;
  const finger = convertToScreenPoint(point, viewport);
  const position = computePosition(finger, canvasWidth);
  return (
    <View style={[styles.frame, position]}>
      <View style={styles.lens}>
        <PlanDrawing
          drawing={{ shapes: drawing.shapes, labels: [] }}
          viewport={{
            x: DIAMETER_PX / 2 - point.x * scale,
            y: DIAMETER_PX / 2 - point.y * scale,
            scale,
          }}
          width={DIAMETER_PX}
          height={DIAMETER_PX}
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
