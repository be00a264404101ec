import fs from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  editEntries,
  editJsonEntry,
  importArchive,
} from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import { readDeviceState, readPhotoBytes } from '../../../test/projectData';

const readFixture = fileName =>
  new Uint8Array(
    fs.readFileSync(path.join(__dirname, '../../../test/fixtures', fileName)),
  );

const FIXTURE = readFixture('project-v1.seamline');
const IMAGE_NAME = Object.keys(unzipSync(FIXTURE)).find(name =>
  name.endsWith('.jpg'),
);
const CENTRAL_HEADER_BYTES = 46;
const FIELD_OFFSETS = { flags: 8, crc: 16, sizeBytes: 24, headerOffset: 42 };

/** Returns a deflated copy of the fixture with one field of the image's central header replaced. */
function patchImageHeader(fieldName, value, imageBytes) {
  const buffer = Buffer.from(
    editEntries(FIXTURE, entries => {
      entries[IMAGE_NAME] = imageBytes ?? entries[IMAGE_NAME];
    }),
  );
  buffer.writeUInt32LE(
    value,
    buffer.lastIndexOf(IMAGE_NAME) -
      CENTRAL_HEADER_BYTES +
      FIELD_OFFSETS[fieldName],
  );
  return new Uint8Array(buffer);
}

const addEntry = name =>
  editEntries(FIXTURE, entries =>
    Object.assign(entries, { [name]: strToU8('x') }),
  );
const editManifest = changes =>
  editJsonEntry(FIXTURE, 'manifest.json', manifest =>
    Object.assign(manifest, changes),
  );
const editProject = edit =>
  editJsonEntry(FIXTURE, 'project.json', ({ project }) => edit(project));
const mapEntries = transform =>
  zipSync(
    Object.fromEntries(Object.entries(unzipSync(FIXTURE)).map(transform)),
  );

let stores;

beforeEach(async () => {
  stores = await createTestStores();
});

test('opens a project of format version 1', async () => {
  const { projects } = await importArchive(stores, FIXTURE);

  expect(stores.projects.getState().summaries).toMatchObject([
    { name: 'Maple Street', roomCount: 6, photoCount: 1 },
  ]);
  expect(stores.tags.getState().tags).toMatchObject([{ label: 'Retail' }]);
  expect(await readPhotoBytes(stores, projects[0])).toEqual([
    unzipSync(FIXTURE)[IMAGE_NAME],
  ]);
});

test('opens a backup of format version 1', async () => {
  await importArchive(stores, readFixture('backup-v1.seamline'), {
    shouldRestoreSettings: true,
  });

  expect(stores.projects.getState().summaries).toHaveLength(1);
  expect(stores.settings.getState().defaultWastePct).toBe(17);
});

test.each([
  [
    'zipped again inside a directory',
    () => mapEntries(([name, bytes]) => [`Maple Straße/${name}`, bytes]),
  ],
  [
    'with backslashes in its entry names',
    () => mapEntries(([name, bytes]) => [name.replaceAll('/', '\\'), bytes]),
  ],
  ['with macOS metadata', () => addEntry('__MACOSX/._manifest.json')],
  [
    'whose JSON has a byte order mark',
    () =>
      mapEntries(([name, bytes]) => [
        name,
        name.endsWith('.json') ? strToU8(`\ufeff${strFromU8(bytes)}`) : bytes,
      ]),
  ],
  ['in the zip64 format', () => readFixture('project-v1-zip64.seamline')],
])('opens a file %s', async (_, createBytes) => {
  expect(await importArchive(stores, createBytes())).toMatchObject({
    projects: [{ name: 'Maple Street' }],
  });
});

test.each([
  ['an empty file', 'truncated', () => new Uint8Array(0)],
  [
    'the first half of a file',
    'truncated',
    () => FIXTURE.slice(0, FIXTURE.length >> 1),
  ],
  ['a file without its last byte', 'truncated', () => FIXTURE.slice(0, -1)],
  ['a PDF', 'foreign', () => strToU8('%PDF-1.7 and then some more text')],
  ['another zip', 'foreign', () => zipSync({ 'a.txt': strToU8('a') })],
  [
    'the manifest of another app',
    'foreign',
    () => editManifest({ format: 'other' }),
  ],
  [
    'a newer format version',
    'newerVersion',
    () => editManifest({ formatVersion: 2 }),
  ],
  [
    'a newer record version',
    'newerVersion',
    () => editProject(project => (project.schemaVersion = 99)),
  ],
  [
    'a parent directory entry',
    'unsafePath',
    () => addEntry('projects/../../a'),
  ],
  ['an absolute entry', 'unsafePath', () => addEntry('/a')],
  ['a drive letter entry', 'unsafePath', () => addEntry('C:\\a')],
  [
    'a project id with a separator',
    'invalid',
    () => editManifest({ projectIds: ['../a'] }),
  ],
  [
    'an 81-character name',
    'invalid',
    () => editProject(project => (project.name = 'a'.repeat(81))),
  ],
  [
    'a room without corners',
    'invalid',
    () => editProject(project => (project.plan.rooms[0].vertices = [])),
  ],
  [
    'a photo path that is no entry',
    'damaged',
    () => editProject(project => (project.photos[0].path = '../a.jpg')),
  ],
  [
    'a door in a missing wall',
    'brokenReference',
    () => editProject(project => (project.plan.doors[0].wallId = 'missing')),
  ],
  [
    'a stairway a million km wide',
    'impossibleSize',
    () => editProject(project => (project.plan.stairs[0].widthMm = 1e12)),
  ],
  ['a wrong checksum', 'damaged', () => patchImageHeader('crc', 1)],
  [
    'an offset past the end',
    'damaged',
    () => patchImageHeader('headerOffset', 1e9),
  ],
  [
    'an image that inflates past its declared size',
    'damaged',
    () => patchImageHeader('sizeBytes', 10, new Uint8Array(1e6)),
  ],
  [
    'an image over 50 MB',
    'tooLarge',
    () => patchImageHeader('sizeBytes', 51 * 2 ** 20),
  ],
  ['an encrypted entry', 'unsupportedZip', () => patchImageHeader('flags', 1)],
  [
    '5,001 projects',
    'tooManyEntries',
    () =>
      editManifest({
        projectIds: Array.from({ length: 5001 }, (_, index) => `p${index}`),
      }),
  ],
])(
  'refuses %s as %s and changes nothing',
  async (_, errorCode, createBytes) => {
    const expectedState = await readDeviceState(stores);

    expect(await importArchive(stores, createBytes())).toEqual({ errorCode });
    expect(await readDeviceState(stores)).toEqual(expectedState);
  },
);
