import {
  createUnreadableSummary,
  summarizeProject,
} from '../domain/project/summarizeProject';
import { parseRecord, readRecord } from './records';
import { projectSchema } from './schemas/projectSchema';
import { summarySchema } from './schemas/summarySchema';

const SUMMARY_KEY = /^summary\/([^/]+)$/;
const RECORD_KEY = /^project\/([^/]+)\/record$/;

/** Every key of a project except its summary starts with this prefix. */
export const getProjectKeyPrefix = projectId => `project/${projectId}/`;
const getRecordKey = projectId => `${getProjectKeyPrefix(projectId)}record`;
const getSummaryKey = projectId => `summary/${projectId}`;

export function readProject(storage, projectId) {
  return readRecord(storage, getRecordKey(projectId), projectSchema);
}

/** Lists every project that has a summary or a record, so that losing one hides nothing. */
async function listProjectIds(storage) {
  const matches = (await storage.listKeys()).map(
    key => SUMMARY_KEY.exec(key) ?? RECORD_KEY.exec(key),
  );
  return [
    ...new Set(matches.filter(Boolean).map(([, projectId]) => projectId)),
  ];
}

/**
 * Reads every summary. An invalid or missing one is rebuilt from its project
 * record. If that fails too, both stay untouched and the id is in `errorCodesById`.
 */
export async function readSummaries(storage) {
  const projectIds = await listProjectIds(storage);
  const values = await storage.readMany(projectIds.map(getSummaryKey));
  const summaries = values.map(
    value => parseRecord(value, summarySchema).record,
  );
  const errorCodesById = {};
  for (const [index, projectId] of projectIds.entries()) {
    if (summaries[index]?.id !== projectId) {
      const { record, errorCode } = await readProject(storage, projectId);
      if (record) {
        summaries[index] = summarizeProject(record);
        storage.save({ [getSummaryKey(projectId)]: summaries[index] });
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
