import { Fragment, memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import {
  getLabelAttributes,
  getShapeAttributes,
  getViewportTransform,
} from '../domain/drawing/svgAttributes';

function renderLabel(label, index, viewport) {
  const { text, badge } = getLabelAttributes(label, viewport);
  return (
    <Fragment key={index}>
      {badge && <Rect {...badge} />}
      <Text {...text}>{label.text}</Text>
    </Fragment>
  );
}

/** Paints a drawing of `src/domain/drawing` as seen through `viewport`. */
function PlanDrawing({ drawing, viewport, width, height }) {
  return (
    <Svg width={width} height={height} aria-hidden>
      <G transform={getViewportTransform(viewport)}>
        {drawing.shapes.map(shape => (
          <Path
            key={shape.key}
            testID={`plan-${shape.key}`}
            {...getShapeAttributes(shape, viewport.scale)}
          />
        ))}
      </G>
      {drawing.labels.map((label, index) =>
        renderLabel(label, index, viewport),
      )}
    </Svg>
  );
}

export default memo(PlanDrawing);
