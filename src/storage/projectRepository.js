import {
  createUnreadableSummary,
  summarizeProject,
} from '../domain/project/summarizeProject';
import { parseRecord, readRecord } from './records';
import { projectSchema } from './schemas/projectSchema';
import { summarySchema } from './schemas/summarySchema';

const SUMMARY_KEY_PREFIX = 'summary/';

/** Every key of a project except its summary starts with this prefix. */
export const getProjectKeyPrefix = projectId => `project/${projectId}/`;
const getRecordKey = projectId => `${getProjectKeyPrefix(projectId)}record`;
const getSummaryKey = projectId => SUMMARY_KEY_PREFIX + projectId;

export function readProject(storage, projectId) {
  return readRecord(storage, getRecordKey(projectId), projectSchema);
}

/**
 * Reads every summary. An invalid one is rebuilt from its project record. If
 * that is invalid too, both stay untouched and the id is in `errorCodesById`.
 */
export async function readSummaries(storage) {
  const keys = await storage.listKeys(SUMMARY_KEY_PREFIX);
  const values = await storage.readMany(keys);
  const summaries = values.map(
    value => parseRecord(value, summarySchema).record,
  );
  const errorCodesById = {};
  for (const [index, key] of keys.entries()) {
    if (!summaries[index]) {
      const projectId = key.slice(SUMMARY_KEY_PREFIX.length);
      const { record, errorCode } = await readProject(storage, projectId);
      if (record) {
        summaries[index] = summarizeProject(record);
        storage.save({ [key]: summaries[index] });
      } else {
        summaries[index] = createUnreadableSummary(projectId);
        errorCodesById[projectId] = errorCode;
      }
    }
  }
  return { summaries, errorCodesById };
}

/** Returns the summaries of `projects`, and the values by key that store both. */
export function prepareProjectWrite(projects) {
  const summaries = projects.map(summarizeProject);
  const valuesByKey = {};
  projects.forEach((project, index) => {
    valuesByKey[getRecordKey(project.id)] = project;
    valuesByKey[getSummaryKey(project.id)] = summaries[index];
  });
  return { summaries, valuesByKey };
}

/** Removes every key of a project in one transaction. */
export async function removeProject(storage, projectId) {
  const keys = await storage.listKeys(getProjectKeyPrefix(projectId));
  await storage.remove([getSummaryKey(projectId), ...keys]);
}
