// An item is `{ room }` or a stairs `{ piece }`. A group of items nests on its
// own length of roll, which keeps the cost of one evaluation bounded.
import { createCut, splitIntoCuts } from '../cuts';
import { createRoomPieces, createStairsPieces } from '../pieces';
import { orientRoom } from '../pileFrame';
import {
  createStairsLayout,
  fillsRollWidth,
  listRoomLayouts,
} from './roomLayouts';

const MAX_GROUP_ROOM_COUNT = 10;
const STAIRS_PIECES_PER_ROOM = 5;
const TARGET_WIDTH_COUNT = 5;
const TARGET_LENGTH_COUNT = 2;

export function divideIntoGroups({ rooms, stairs = [] }, rules) {
  const pieces = stairs.flatMap(flight => createStairsPieces(flight, rules));
  const groupCount = Math.ceil(
    (rooms.length + pieces.length / STAIRS_PIECES_PER_ROOM) /
      MAX_GROUP_ROOM_COUNT,
  );
  const groups = Array.from({ length: groupCount }, () => []);
  const items = [
    ...rooms.map(room => ({ room })),
    ...pieces.map(piece => ({ piece })),
  ];
  items.forEach((item, index) => groups[index % groupCount].push(item));
  return groups;
}

function orientItem({ room }, sharedAngleRad) {
  return orientRoom(room, room.pileAngleRad ?? sharedAngleRad);
}

/** Returns the sizes of the offcuts beside the largest pieces of `layouts`. */
function listTargets(layouts, rules) {
  const sizes = layouts
    .flatMap(layout => layout.nestedSizes)
    .sort((a, b) => b.widthMm * b.rollLengthMm - a.widthMm * a.rollLengthMm);
  const widthsMm = new Set(sizes.map(size => rules.rollWidthMm - size.widthMm));
  const lengthsMm = new Set(sizes.map(size => size.rollLengthMm));
  return {
    widthsMm: [...widthsMm].slice(0, TARGET_WIDTH_COUNT),
    lengthsMm: [...lengthsMm].slice(0, TARGET_LENGTH_COUNT),
  };
}

/**
 * Returns each item's layouts. With a `solution`, they include its layouts and
 * others that are sized to use its offcuts. Yields regularly.
 */
export function* listLayoutsByItem(group, pileAngleRad, solution, rules) {
  const chosenLayouts = solution?.layouts ?? [];
  const layoutsByItem = [];
  for (const [index, item] of group.entries()) {
    const chosen = chosenLayouts[index];
    const others = chosenLayouts.filter(layout => layout !== chosen);
    const layouts = item.room
      ? yield* listRoomLayouts(
          orientItem(item, pileAngleRad),
          listTargets(others, rules),
          rules,
        )
      : [createStairsLayout(item.piece, rules)];
    layoutsByItem.push(
      chosen && layouts.length > 1 ? [...layouts, chosen] : layouts,
    );
  }
  return layoutsByItem;
}

export function createGroupCuts(group, pileAngleRad, solution, rules) {
  const cuts = [];
  const nestedPieces = [];
  group.forEach((item, itemIndex) => {
    const { sizes, regions, phaseMm } = solution.layouts[itemIndex];
    const pieces = item.room
      ? createRoomPieces(
          orientItem(item, pileAngleRad),
          regions,
          phaseMm,
          rules,
        )
      : [item.piece];
    pieces.forEach((piece, index) => {
      if (fillsRollWidth(piece, rules)) {
        cuts.push(createCut([piece], rules));
      } else {
        const nest = solution.nests[solution.order.indexOf(sizes[index]) + 1];
        nestedPieces.push({
          ...piece,
          rollAlongMm: nest.alongMm,
          rollAcrossMm: nest.acrossMm,
        });
      }
    });
  });
  return [...cuts, ...splitIntoCuts(nestedPieces, rules)];
}
