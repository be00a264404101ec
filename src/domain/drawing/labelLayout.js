import {
  computeBounds,
  doBoundsOverlap,
  listBoundsCorners,
} from '../geometry/bounds';
import { isPointInPolygon } from '../geometry/polygon';
import { addVectors, rotateVector } from '../geometry/vector';

const NARROW_CHARACTERS = ' .,\'"/-:;!|()fijlrt²';
const WIDE_CHARACTERS = 'mwMW';
const FIRST_FULL_WIDTH_CODE_POINT = 0x2100;
const BADGE_PADDING_EM = 0.6;
const BADGE_HEIGHT_EM = 1.8;
const LINE_HEIGHT_EM = 1.15;
const LABEL_GAP_PX = 2;
const MIN_SHORTENED_LENGTH = 4;

function estimateCharacterWidthEm(character) {
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.33;
  }
  if (WIDE_CHARACTERS.includes(character)) {
    return 0.9;
  }
  if (character.codePointAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) {
    return 1.1;
  }
  return character === character.toLowerCase() ? 0.58 : 0.68;
}

/** Estimates the width in points of text in the system font, erring wide. */
export function estimateTextWidth(text, fontSize) {
  let widthEm = 0;
  for (const character of text) {
    widthEm += estimateCharacterWidthEm(character);
  }
  return widthEm * fontSize;
}

/** Ends `text` with an ellipsis if that makes it fit `width`. */
export function shortenText(text, fontSize, width) {
  if (estimateTextWidth(text, fontSize) <= width) {
    return text;
  }
  const characters = [...text];
  while (characters.length >= MIN_SHORTENED_LENGTH) {
    const shortened = `${characters.join('').trimEnd()}…`;
    if (estimateTextWidth(shortened, fontSize) <= width) {
      return shortened;
    }
    characters.pop();
  }
  return text;
}

/** Returns the angle of text along `direction` that never reads upside down. */
export function computeUprightAngle({ x, y }) {
  const isReversed = Math.abs(x) < 0.05 ? y > 0 : x < 0;
  return isReversed ? Math.atan2(-y, -x) : Math.atan2(y, x);
}

/** Returns the label's size in points before rotation, with its badge. */
export function measureLabel({ text, fontSize, badgeColor }) {
  const textWidth = estimateTextWidth(text, fontSize);
  if (!badgeColor) {
    return { width: textWidth, height: fontSize * LINE_HEIGHT_EM };
  }
  const height = fontSize * BADGE_HEIGHT_EM;
  const width = textWidth + 2 * BADGE_PADDING_EM * fontSize;
  return { width: Math.max(width, height), height };
}

/** Returns the corners in plan millimeters of the label's box at `scale`. */
export function listLabelCorners(label, scale) {
  const { width, height } = measureLabel(label);
  const x = width / 2 / scale;
  const y = height / 2 / scale;
  return listBoundsCorners({ minX: -x, minY: -y, maxX: x, maxY: y }).map(
    corner =>
      addVectors(label.point, rotateVector(corner, label.angleRad ?? 0)),
  );
}

export function getLabelBounds(label, scale) {
  return computeBounds(listLabelCorners(label, scale));
}

export function isLabelInside(label, outline, scale) {
  return listLabelCorners(label, scale).every(corner =>
    isPointInPolygon(corner, outline),
  );
}

/** Tracks the space that labels occupy, so that a later one never overlaps. */
export function createLabelSpace(scale) {
  const occupiedBounds = [];
  const isFree = bounds =>
    !occupiedBounds.some(other =>
      doBoundsOverlap(bounds, other, LABEL_GAP_PX / scale),
    );
  return {
    /** Reserves all of `boundsList` and returns true, or reserves none. */
    tryReserve(...boundsList) {
      const isAvailable = boundsList.every(isFree);
      if (isAvailable) {
        occupiedBounds.push(...boundsList);
      }
      return isAvailable;
    },
  };
}
