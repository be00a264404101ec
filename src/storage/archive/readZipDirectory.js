import { strFromU8 } from 'fflate';

import { ArchiveError } from './ArchiveError';
import { ARCHIVE_LIMITS } from '../../constants/archive';

// fflate's streaming Unzip finds the end of an entry by scanning for a
// signature, which the bytes of a photo can contain, and unzipSync needs the
// whole file in memory. The central directory gives exact offsets instead.
// Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const LOCAL_HEADER_BYTES = 30;
const CENTRAL_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const MAX_COMMENT_BYTES = 65535;

function readView(reader, offset, byteCount) {
  if (offset + byteCount > reader.sizeBytes) {
    throw new RangeError(`offset ${offset} is past the end of the file`);
  }
  const bytes = reader.read(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

const getUint16 = (view, offset) => view.getUint16(offset, true);
const getUint32 = (view, offset) => view.getUint32(offset, true);
const getUint64 = (view, offset) =>
  getUint32(view, offset) + getUint32(view, offset + 4) * 2 ** 32;

function createMissingEndRecordError(reader) {
  const isZip =
    reader.sizeBytes >= 4 &&
    getUint32(readView(reader, 0, 4), 0) === LOCAL_HEADER_SIGNATURE;
  return isZip || reader.sizeBytes === 0
    ? new ArchiveError('truncated', 'The end of central directory is missing')
    : new ArchiveError('foreign', 'The file has no zip signature');
}

function readEndRecord(reader) {
  const tailBytes = Math.min(
    reader.sizeBytes,
    ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  if (tailBytes < END_RECORD_BYTES) {
    throw createMissingEndRecordError(reader);
  }
  const tail = readView(reader, reader.sizeBytes - tailBytes, tailBytes);
  let offset = tailBytes - END_RECORD_BYTES;
  while (offset >= 0 && getUint32(tail, offset) !== END_RECORD_SIGNATURE) {
    offset -= 1;
  }
  if (offset < 0) {
    throw createMissingEndRecordError(reader);
  }
  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (
    locatorOffset >= 0 &&
    getUint32(tail, locatorOffset) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const recordOffset = getUint64(tail, locatorOffset + 8);
    const record = readView(reader, recordOffset, ZIP64_END_RECORD_BYTES);
    return {
      entryCount: getUint64(record, 32),
      directoryBytes: getUint64(record, 40),
      directoryOffset: getUint64(record, 48),
    };
  }
  return {
    entryCount: getUint16(tail, offset + 10),
    directoryBytes: getUint32(tail, offset + 12),
    directoryOffset: getUint32(tail, offset + 16),
  };
}

/** Replaces the 32-bit fields of `entry` that overflowed with their zip64 values. */
function applyZip64Field(entry, view, extraOffset) {
  const fieldNames = ['sizeBytes', 'compressedBytes', 'headerOffset'].filter(
    fieldName => entry[fieldName] === ZIP64_MARKER,
  );
  if (fieldNames.length === 0) {
    return;
  }
  let offset = extraOffset;
  while (getUint16(view, offset) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + getUint16(view, offset + 2);
  }
  fieldNames.forEach((fieldName, index) => {
    entry[fieldName] = getUint64(view, offset + 4 + index * 8);
  });
}

function readEntries(view, entryCount) {
  const entries = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (getUint32(view, offset) !== CENTRAL_HEADER_SIGNATURE) {
      throw new RangeError(`offset ${offset} holds no central header`);
    }
    const nameOffset = offset + CENTRAL_HEADER_BYTES;
    const nameBytes = getUint16(view, offset + 28);
    const entry = {
      name: strFromU8(
        new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameBytes),
        true,
      ),
      isEncrypted: (getUint16(view, offset + 8) & 1) === 1,
      method: getUint16(view, offset + 10),
      crc: getUint32(view, offset + 16),
      compressedBytes: getUint32(view, offset + 20),
      sizeBytes: getUint32(view, offset + 24),
      headerOffset: getUint32(view, offset + 42),
    };
    applyZip64Field(entry, view, nameOffset + nameBytes);
    entries.push(entry);
    offset =
      nameOffset +
      nameBytes +
      getUint16(view, offset + 30) +
      getUint16(view, offset + 32);
  }
  return entries;
}

function convertRangeError(read) {
  try {
    return read();
  } catch (error) {
    throw error.name === 'RangeError'
      ? new ArchiveError('damaged', error.message)
      : error;
  }
}

/** Lists the entries of the zip file that `reader` has open. */
export function readZipDirectory(reader) {
  return convertRangeError(() => {
    const { entryCount, directoryBytes, directoryOffset } =
      readEndRecord(reader);
    if (
      entryCount > ARCHIVE_LIMITS.entryCount ||
      directoryBytes > ARCHIVE_LIMITS.directoryBytes
    ) {
      throw new ArchiveError('tooManyEntries', `entryCount is ${entryCount}`);
    }
    return entryCount === 0
      ? []
      : readEntries(
          readView(reader, directoryOffset, directoryBytes),
          entryCount,
        );
  });
}

/** Returns the file offset of the first compressed byte of `entry`. */
export function findEntryDataOffset(reader, entry) {
  return convertRangeError(() => {
    const header = readView(reader, entry.headerOffset, LOCAL_HEADER_BYTES);
    const dataOffset =
      entry.headerOffset +
      LOCAL_HEADER_BYTES +
      getUint16(header, 26) +
      getUint16(header, 28);
    if (dataOffset + entry.compressedBytes > reader.sizeBytes) {
      throw new RangeError(`entry ${entry.name} ends past the end of the file`);
    }
    return dataOffset;
  });
}
