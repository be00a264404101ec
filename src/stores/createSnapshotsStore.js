import { createStore } from 'zustand/vanilla';
import { MAX_SNAPSHOT_COUNT } from '../constants/limits';
import { createProjectFilePath } from '../domain/project/filePaths';
import { cropToModel, encodeBmp } from '../domain/scene/snapshotImage';
import { discardFiles, getWriteErrorCode } from '../storage/projectFiles';
import { createId } from '../utils/createId';
import { runInSlices } from '../utils/runInSlices';

// Smaller than the rendered image, so that scaling it smooths the edges.
const MAX_SNAPSHOT_SIDE_PX = 1100;

/** The 3D views of the report. Its actions take the id of a loaded project. */
export function createSnapshotsStore({ services, accountId, projects }) {
  const { files, images } = services;
  const getProject = projectId => projects.getState().projectsById[projectId];

  async function writeImageFile(image, path) {
    const temporaryPaths = [files.createTemporaryPath('snapshot.bmp')];
    try {
      const bytes = await runInSlices(encodeBmp(image));
      await files.writeBytes(temporaryPaths[0], bytes);
      const resizedUri = await images.resizeImage(temporaryPaths[0], {
        maxSidePx: MAX_SNAPSHOT_SIDE_PX,
      });
      temporaryPaths.push(resizedUri);
      await files.moveFile(resizedUri, path);
    } finally {
      await discardFiles(files, temporaryPaths);
    }
  }

  return createStore(() => ({
    /** Resolves to `{ snapshot }`, or to `{ errorCode }` with nothing changed. */
    async addSnapshot(projectId, image) {
      if (getProject(projectId).snapshots.length >= MAX_SNAPSHOT_COUNT) {
        return { errorCode: 'tooManySnapshots' };
      }
      const croppedImage = cropToModel(image);
      if (!croppedImage) {
        return { errorCode: 'blankImage' };
      }
      const path = createProjectFilePath(accountId, projectId, 'jpg');
      const isWritten = await writeImageFile(croppedImage, path).then(
        () => true,
        () => false,
      );
      // The project can be deleted while the file is written.
      if (!isWritten || !getProject(projectId)) {
        await discardFiles(files, [path]);
        return { errorCode: getWriteErrorCode(files) };
      }
      const snapshot = {
        id: createId(),
        path,
        createdAt: new Date().toISOString(),
      };
      projects.getState().updateProject(projectId, project => ({
        ...project,
        snapshots: [...project.snapshots, snapshot],
      }));
      return { snapshot };
    },

    /** Deletes the file only once no stored record refers to it. Rejects with nothing changed. */
    async deleteSnapshot(projectId, snapshot) {
      await projects.getState().commitUpdate([projectId], project => ({
        ...project,
        snapshots: project.snapshots.filter(({ id }) => id !== snapshot.id),
        updatedAt: new Date().toISOString(),
      }));
      await discardFiles(files, [snapshot.path]);
    },
  }));
}
