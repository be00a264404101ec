import { memoizeByIdentity } from '../../utils/memoize';
import { createStairsPieces } from './pieces';
import { resolveRollRules } from './rollRules';

/** Increment when the search can return another plan for the same input. */
const PLANNER_VERSION = 5;

/** Returns 64 bits from two multiplicative hashes, in base 36. */
function hashValue(value) {
  const text = JSON.stringify(value);
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code, 0x5bd1e995);
    second ^= second >>> 15;
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
}

const hashRoom = memoizeByIdentity(({ outline, wallVertices, ...room }) =>
  hashValue(room),
);

/** Identifies everything that a Least waste result depends on. */
export const hashSearchInput = memoizeByIdentity(input => {
  const rules = resolveRollRules(input);
  return hashValue([
    PLANNER_VERSION,
    rules,
    input.pileAngleRad,
    input.rooms.map(hashRoom),
    // A flight's name and position do not affect its pieces.
    input.stairs.map(stairs => [
      stairs.id,
      createStairsPieces(stairs, rules).map(piece => [
        piece.kind,
        piece.lengthMm,
        piece.widthMm,
      ]),
    ]),
  ]);
});
