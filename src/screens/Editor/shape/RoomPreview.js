import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import PlanDrawing from '../../../components/PlanDrawing';
import { colors, planColors, radii, spacing } from '../../../constants/theme';
import { buildRoomPreview } from '../../../domain/drawing/buildRoomPreview';
import { computeRoomArea } from '../../../domain/plan/roomGeometry';
import { findRoom } from '../../../domain/plan/walls';
import { formatArea } from '../../../domain/units/formatArea';
import { useUnits } from '../../../hooks/useUnits';

const WINDOW_HEIGHT_RATIO = 0.21;

/** One room with its net area. See `buildRoomPreview` for the other props. */
export default function RoomPreview({ plan, roomId, marks = [], minScale }) {
  const units = useUnits();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const [size, setSize] = useState(null);
  const room = findRoom(plan, roomId);
  const areaText = formatArea(computeRoomArea(plan, room), units);
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview, ${areaText}`}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.frame, { height }]}
    >
      <View style={StyleSheet.absoluteFill}>
        {size && (
          <PlanDrawing
            {...buildRoomPreview(plan, { room, marks, minScale, units, size })}
            width={size.width}
            height={size.height}
          />
        )}
      </View>
      <AppText variant="chip" color={colors.textSecondary} style={styles.area}>
        {areaText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: planColors.canvas,
  },
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radii.chip,
    backgroundColor: planColors.canvas,
  },
});
