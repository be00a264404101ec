import {
  MAX_CATALOG_PRODUCT_COUNT,
  MAX_PHOTO_COUNT,
} from '../../constants/limits';
import { ARCHIVE_LIMITS, BYTES_PER_MB } from '../../constants/archive';

const toMb = byteCount => `${byteCount / BYTES_PER_MB} MB`;

/** The cause of a failed share, import, backup or restore, by error code. */
export const TRANSFER_ERROR_MESSAGES = {
  foreign: "This isn't a Seamline project or backup file.",
  truncated:
    'The file is incomplete. Download it again, or ask the sender for a new copy.',
  damaged:
    'The file is damaged. Download it again, or ask the sender for a new copy.',
  invalid:
    "The file holds project data that isn't valid. Ask the sender to share it again.",
  brokenReference:
    "A plan in the file refers to a wall, level or product that it doesn't have. Ask the sender to share it again.",
  wallsCross:
    'A room in the file has walls that cross. Ask the sender to share it again.',
  impossibleSize:
    'A plan in the file has an impossible size. Ask the sender to share it again.',
  newerVersion:
    'The file comes from a newer version of Seamline. Update the app to open it.',
  unsafePath:
    "The file has entries that point outside it, so it isn't safe to open.",
  unsupportedZip:
    'The file was zipped again with a password or an unsupported method. Use the original file.',
  tooLarge: `The file is over the size limit: ${toMb(ARCHIVE_LIMITS.imageBytes)} for one image, ${toMb(ARCHIVE_LIMITS.jsonEntryBytes)} for one project's data and ${toMb(ARCHIVE_LIMITS.totalJsonBytes)} for all of them.`,
  tooManyEntries: `One file holds up to ${ARCHIVE_LIMITS.projectCount} projects, ${ARCHIVE_LIMITS.tagCount} tags and ${ARCHIVE_LIMITS.entryCount} items in all.`,
  tooManyPhotos: `The project would have more than ${MAX_PHOTO_COUNT} photos. Keep both projects instead.`,
  catalogFull: `The catalog would have more than ${MAX_CATALOG_PRODUCT_COUNT} products. Delete some, or restore without settings and catalog.`,
  diskFull:
    "There isn't enough space on this device. Free some up and try again.",
  readFailed:
    'The file could not be read. If it is in cloud storage, download it first.',
  writeFailed: 'This device could not save the data. Nothing was changed.',
};
