import { Fragment, memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import {
  getLabelAttributes,
  getShapeAttributes,
  getViewportTransform,
} from '../domain/drawing/svgAttributes';

// Their props are strings and numbers, so a redraw skips what has not changed.
const MemoizedPath = memo(Path);
const MemoizedRect = memo(Rect);
const MemoizedText = memo(Text);

function renderLabel(label, index, viewport) {
  const { text, badge } = getLabelAttributes(label, viewport);
  return (
    <Fragment key={index}>
      {badge && <MemoizedRect {...badge} />}
      <MemoizedText {...text}>{label.text}</MemoizedText>
    </Fragment>
  );
}

/** Paints a drawing of `src/domain/drawing` as seen through `viewport`. */
function PlanDrawing({ drawing, viewport, width, height }) {
  return (
    <Svg width={width} height={height} aria-hidden>
      <G transform={getViewportTransform(viewport)}>
        {drawing.shapes.map(shape => (
          <MemoizedPath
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
