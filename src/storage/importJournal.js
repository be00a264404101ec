// Lists the files that a running import adds to existing projects, so that the
// next start can delete them if the app is killed before the import's commit.
import * as v from 'valibot';
import { SCHEMA_VERSION } from '../constants/storage';
import { listProjectFilePaths } from '../domain/project/filePaths';
import { discardFiles } from './projectFiles';
import { readProject } from './projectRepository';
import { readRecord } from './records';
import { idField, schemaVersionField } from './schemas/fields';

const JOURNAL_KEY = 'importJournal';
const journalSchema = v.object({
  schemaVersion: schemaVersionField,
  entries: v.array(
    v.object({ projectId: idField, paths: v.array(v.string()) }),
  ),
});

/** Awaits `operation()` while `entries`, each `{ projectId, paths }`, are on record. */
export async function withImportJournal(storage, entries, operation) {
  if (entries.length === 0) {
    await operation();
    return;
  }
  await storage.commit({
    [JOURNAL_KEY]: { schemaVersion: SCHEMA_VERSION, entries },
  });
  try {
    await operation();
  } finally {
    // A journal that remains is harmless: referenced files are never deleted.
    await storage.remove([JOURNAL_KEY]).catch(() => {});
  }
}

/** Deletes each journaled file that its project's readable record does not refer to. */
export async function discardInterruptedImport(storage, files) {
  const { record } = await readRecord(storage, JOURNAL_KEY, journalSchema);
  if (!record) {
    return;
  }
  for (const { projectId, paths } of record.entries) {
    const { record: project } = await readProject(storage, projectId);
    if (project) {
      const referencedPaths = new Set(listProjectFilePaths(project));
      await discardFiles(
        files,
        paths.filter(path => !referencedPaths.has(path)),
      );
    }
  }
  await storage.remove([JOURNAL_KEY]);
}
