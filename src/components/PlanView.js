import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { planColors } from '../constants/theme';
import { buildPlanDrawing } from '../domain/drawing/buildPlanDrawing';
import { fitPicture, getLevelBounds } from '../domain/drawing/levelBounds';
import { useUnits } from '../hooks/useUnits';
import PlanDrawing from './PlanDrawing';

/**
 * A static picture of one level that fills the size that `style` gives it.
 * `bounds` crops it to part of the plan. See `buildPlanDrawing` for the rest.
 */
export default function PlanView({
  plan,
  levelId = plan.levels[0].id,
  bounds = null,
  rollPlansByProductId,
  highlight,
  focusedRoomId,
  areDimensionsVisible = false,
  label = 'Floor plan',
  style,
}) {
  const units = useUnits();
  const [size, setSize] = useState(null);
  const picture = useMemo(() => {
    const shownBounds = bounds ?? getLevelBounds(plan, levelId);
    if (!size || !shownBounds) {
      return null;
    }
    const viewport = fitPicture(shownBounds, size);
    const drawing = buildPlanDrawing(plan, {
      levelId,
      scale: viewport.scale,
      units,
      rollPlansByProductId,
      highlight,
      focusedRoomId,
      areDimensionsVisible,
    });
    return { drawing, viewport, width: size.width, height: size.height };
  }, [
    areDimensionsVisible,
    bounds,
    focusedRoomId,
    highlight,
    levelId,
    plan,
    rollPlansByProductId,
    size,
    units,
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      <View style={StyleSheet.absoluteFill}>
        {picture && <PlanDrawing {...picture} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: planColors.canvas },
});
