import { summarizeProject } from '../domain/project/summarizeProject';
import { parseRecord, readRecord } from './records';
import { projectSchema } from './schemas/projectSchema';
import { summarySchema } from './schemas/summarySchema';

const SUMMARY_KEY_PREFIX = 'summary/';

/** Every key of a project except its summary starts with this prefix. */
export const getProjectKeyPrefix = projectId => `project/${projectId}/`;
const getRecordKey = projectId => `${getProjectKeyPrefix(projectId)}record`;
const getSummaryKey = projectId => SUMMARY_KEY_PREFIX + projectId;

export async function readSummaries(storage) {
  const keys = await storage.listKeys(SUMMARY_KEY_PREFIX);
  const values = await storage.readMany(keys);
  const summaries = [];
  const unreadableIds = [];
  keys.forEach((key, index) => {
    const { record } = parseRecord(values[index], summarySchema);
    if (record) {
      summaries.push(record);
    } else {
      unreadableIds.push(key.slice(SUMMARY_KEY_PREFIX.length));
    }
  });
  return { summaries, unreadableIds };
}

export function readProject(storage, projectId) {
  return readRecord(storage, getRecordKey(projectId), projectSchema);
}

/** Saves the record with its summary in one write, and returns the summary. */
export function saveProject(storage, project) {
  const summary = summarizeProject(project);
  storage.save({
    [getRecordKey(project.id)]: project,
    [getSummaryKey(project.id)]: summary,
  });
  return summary;
}
