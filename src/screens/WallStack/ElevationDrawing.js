import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import AppText from '../../components/AppText';
import { colors, planColors, sceneColors } from '../../constants/theme';
import { buildElevationDrawing } from '../../domain/wallStack/buildElevationDrawing';

const LABEL_HEIGHT_PX = 18;

/** The wall as seen from inside its room. A tap on a band calls `onPressBand`. */
export default function ElevationDrawing({
  elevation,
  products,
  units,
  maxHeight,
  onPressBand,
}) {
  const [width, setWidth] = useState(0);
  const drawing =
    width > 0 &&
    buildElevationDrawing(elevation, { products, units, width, maxHeight });

  return (
    <View
      role="img"
      aria-label="Wall elevation"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: drawing ? drawing.height : maxHeight }}
    >
      {drawing && (
        <>
          <Svg width={width} height={drawing.height}>
            <Rect {...drawing.wall} fill={sceneColors.wall} />
            {drawing.bands.map(({ id, frame, color }) => (
              <Rect key={id} {...frame} fill={color} />
            ))}
            <Path
              d={drawing.groutPath}
              stroke={sceneColors.grout}
              strokeWidth={0.8}
            />
            <Path
              d={drawing.bandEdgePath}
              stroke={sceneColors.edge}
              strokeWidth={0.6}
            />
            <Rect
              {...drawing.wall}
              fill="none"
              stroke={planColors.wall}
              strokeWidth={1.5}
            />
            {drawing.openings.map(({ id, frame }) => (
              <Rect
                key={id}
                {...frame}
                fill={colors.card}
                stroke={planColors.wall}
                strokeWidth={1.5}
              />
            ))}
            <Path
              d={drawing.floorPath}
              stroke={planColors.wall}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <Path
              d={drawing.dimensionPath}
              stroke={planColors.dimension}
              fill="none"
            />
          </Svg>
          {drawing.labels.map(
            ({ key, text, x, y, width: labelWidth, textAlign, isBand }) => (
              <AppText
                key={key}
                variant="chip"
                color={isBand ? colors.actionText : colors.textSecondary}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={[
                  styles.label,
                  {
                    left: x,
                    top: y - LABEL_HEIGHT_PX / 2,
                    width: labelWidth,
                    textAlign,
                  },
                ]}
              >
                {text}
              </AppText>
            ),
          )}
          {drawing.bands.map(({ id, frame }) => (
            <Pressable
              key={id}
              // The band's row below is the accessible, full-size target.
              accessible={false}
              tabIndex={-1}
              onPress={() => onPressBand(id)}
              style={({ pressed }) => [
                styles.bandTarget,
                {
                  left: frame.x,
                  top: frame.y,
                  width: frame.width,
                  height: frame.height,
                },
                pressed && styles.pressedBand,
              ]}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT_PX },
  bandTarget: { position: 'absolute' },
  pressedBand: { backgroundColor: colors.selection, opacity: 0.3 },
});
