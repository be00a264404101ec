// The constants of docs/file-format.md.

export const BYTES_PER_MB = 2 ** 20;

export const FORMAT_NAME = 'seamline';
export const FORMAT_VERSION = 1;
export const ARCHIVE_EXTENSION = 'seamline';
export const ARCHIVE_MIME_TYPE = 'application/zip';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const TAGS_ENTRY_NAME = 'tags.json';
export const CATALOG_ENTRY_NAME = 'catalog.json';
export const SETTINGS_ENTRY_NAME = 'settings.json';

export const ARCHIVE_LIMITS = {
  projectCount: 5000,
  tagCount: 1000,
  entryCount: 100000,
  directoryBytes: 32 * BYTES_PER_MB,
  jsonEntryBytes: 16 * BYTES_PER_MB,
  totalJsonBytes: 128 * BYTES_PER_MB,
  imageBytes: 50 * BYTES_PER_MB,
};

export const getProjectEntryName = projectId =>
  `projects/${projectId}/project.json`;
