import { createStore } from 'zustand/vanilla';
import { classifyProjects } from '../domain/transfer/planImport';
import { ArchiveError } from '../storage/archive/ArchiveError';
import { ARCHIVE_EXTENSION, ARCHIVE_MIME_TYPE } from '../constants/archive';
import { readArchive } from '../storage/archive/readArchive';
import { writeArchive } from '../storage/archive/writeArchive';
import { discardInterruptedImport } from '../storage/importJournal';
import { discardFiles, getWriteErrorCode } from '../storage/projectFiles';
import { createSafeFileName } from '../utils/createSafeFileName';
import { applyImport } from './transfer/applyImport';
import { collectBackup, collectProject } from './transfer/collectContents';

function formatLocalDate(date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new ArchiveError('cancelled', 'signal was aborted')),
    );
  });
}

/**
 * Share, Import, Back up and Restore. Each action resolves to its result or to
 * `{ errorCode }`, which is 'cancelled' when the user stopped it.
 */
export function createTransferStore(context) {
  const { services, accountId, storage, projects, rollPlans, settings } =
    context;
  const { documentPicker, files, share } = services;
  let abortController = null;

  return createStore(set => {
    async function runTask(
      task,
      getFallbackErrorCode = () => getWriteErrorCode(files),
    ) {
      abortController = new AbortController();
      set({ progress: 0 });
      try {
        return await task({
          signal: abortController.signal,
          onProgress: progress => set({ progress }),
        });
      } catch (error) {
        if (error instanceof ArchiveError) {
          return { errorCode: error.code };
        }
        services.crashReporter.reportError(error);
        return { errorCode: getFallbackErrorCode() };
      }
    }

    /** The receiving app may read the file late, so a shared one stays until the next start. */
    async function shareArchive(contents, title, taskOptions) {
      const path = files.createTemporaryPath(
        createSafeFileName(title, ARCHIVE_EXTENSION),
      );
      try {
        await writeArchive(contents, { files, path, ...taskOptions });
        taskOptions.onProgress(1);
        if (
          !(await share.shareFile({
            uri: path,
            mimeType: ARCHIVE_MIME_TYPE,
            title,
          }))
        ) {
          throw new ArchiveError('cancelled', 'The share sheet was dismissed');
        }
      } catch (error) {
        await discardFiles(files, [path]);
        throw error;
      }
    }

    return {
      /** The fraction done of the running task. */
      progress: 0,

      load: () =>
        discardInterruptedImport(storage, files).catch(
          services.crashReporter.reportError,
        ),

      cancel: () => abortController?.abort(),
      dispose: () => abortController?.abort(),

      /** Shares a loaded project. `options` holds `hasPhotos` and `hasPrices`. */
      shareProject: (projectId, options) =>
        runTask(async taskOptions => {
          await Promise.race([
            rollPlans.getState().resolveRollPlans(projectId),
            rejectOnAbort(taskOptions.signal),
          ]);
          const contents = await collectProject(context, projectId, options);
          await shareArchive(
            contents,
            contents.items[0].project.name,
            taskOptions,
          );
          return {};
        }),

      /** Resolves to `{ projectCount, skippedCount }`; unreadable projects are skipped. */
      backUp: ({ hasPhotos }) =>
        runTask(async taskOptions => {
          const date = new Date();
          const contents = await collectBackup(context, { hasPhotos });
          await shareArchive(
            contents,
            `Seamline backup ${formatLocalDate(date)}`,
            taskOptions,
          );
          settings
            .getState()
            .saveSettings({ lastBackupAt: date.toISOString() });
          const projectCount = contents.items.length;
          return {
            projectCount,
            skippedCount: projects.getState().summaries.length - projectCount,
          };
        }),

      /** Opens the picker and resolves to a validated `{ archive }`, for `closeArchive` to release. */
      openArchive: () =>
        runTask(
          async ({ signal }) => {
            const path = await documentPicker.pickDocument();
            if (!path) {
              return { errorCode: 'cancelled' };
            }
            try {
              return {
                archive: {
                  ...(await readArchive({ files, path, signal })),
                  path,
                },
              };
            } catch (error) {
              await discardFiles(files, [path]);
              throw error;
            }
          },
          () => 'readFailed',
        ),

      closeArchive: archive => discardFiles(files, [archive.path]),

      /** Returns how many projects the free limit must allow. The account's own backup is exempt. */
      countLimitedProjects(archive, { shouldUpdate }) {
        if (archive.kind === 'backup' && archive.accountId === accountId) {
          return 0;
        }
        const { newIds, conflictIds } = classifyProjects(
          archive,
          projects.getState().summaries,
        );
        return newIds.length + (shouldUpdate ? 0 : conflictIds.length);
      },

      /** `options` holds `shouldUpdate` and `shouldRestoreSettings`. Resolves to `{ projects }`. */
      importArchive: (archive, options) =>
        runTask(async taskOptions => ({
          projects: await applyImport(context, archive, {
            ...options,
            ...taskOptions,
          }),
        })),
    };
  });
}
