import {
  MAX_CORNER_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROOM_COUNT,
  MAX_WALL_COUNT,
  MAX_WALL_LENGTH_MM,
  MAX_WASTE_PCT,
} from '../../constants/limits';

const MESSAGES = {
  notFound: 'That is no longer on the plan',
  tooFewVertices: 'A room needs at least 3 corners',
  invalidVertex: 'That position is off the plan',
  invalidLength: 'Enter a length greater than zero',
  zeroLengthWall: 'That would leave a wall with no length',
  wallsCross: 'Walls cross',
  wallTooLong: `A wall can be at most ${MAX_WALL_LENGTH_MM / 1000} m (328 ft)`,
  tooManyCorners: `A room can have at most ${MAX_CORNER_COUNT} corners`,
  tooManyRooms: `A project can have at most ${MAX_ROOM_COUNT} rooms`,
  tooManyWalls: `A project can have at most ${MAX_WALL_COUNT} walls`,
  blankName: 'Enter a name',
  nameTooLong: `A name can have at most ${MAX_NAME_LENGTH} characters`,
  noteTooLong: `A note can have at most ${MAX_NOTE_LENGTH} characters`,
  lengthsCannotClose: "The walls can't meet at that length. Check it again",
  measurementsDisagree: 'This length disagrees with the other walls',
  invalidAngle: 'Enter an angle between 1° and 359°',
  angleCannotClose: "The measured walls can't meet at that angle",
  invalidDiagonal:
    'The diagonal must be shorter than the two walls together, and longer than their difference',
  offsetOutsideWall: "That doesn't fit on this wall",
  curvedWall: 'Straighten this wall first',
  riseTooLarge: 'The rise can be at most the length of the chord',
  bayTooNarrow: "A bay's front must be narrower than its opening",
  doorOutsideWall: 'A door would no longer fit on its wall',
  doorOnCurve: "A door can't be on a curved wall",
  doorsOverlap: 'Two doors would overlap',
  doorTooHigh: "A door can't be higher than its wall",
  cutoutOutsideRoom: 'A cut-out would be outside its room',
  cutoutsOverlap: 'Two cut-outs would overlap',
  cutoutFillsRoom: 'The cut-outs would leave no floor',
  wallStackTooHigh: 'The wall tile would be higher than the wall',
  invalidWaste: `Enter a waste from 0 to ${MAX_WASTE_PCT}%`,
  duplicateLevelName: 'Another level has this name',
  lastLevel: 'A project needs at least one level',
  wallDoublesBack: 'That wall would run back over the last one',
};

/** Returns the result of an edit that changes nothing, with the reason. */
export function createRefusal(errorCode) {
  return { errorCode, message: MESSAGES[errorCode] };
}

/** Returns the error code for a room or level name, or null. */
export function validateName(name) {
  const { length } = name.trim();
  if (length === 0) {
    return 'blankName';
  }
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
