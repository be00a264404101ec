import { createStore } from 'zustand/vanilla';
import { MAX_PHOTO_COUNT } from '../constants/limits';
import {
  addPhoto,
  createPhoto,
  removePhoto,
  updatePhoto,
} from '../domain/photos/photoEdits';
import { createProjectFilePath } from '../domain/project/filePaths';
import {
  discardFiles,
  getWriteErrorCode,
  hasFreeSpace,
} from '../storage/projectFiles';

const MAX_PHOTO_SIDE_PX = 2560;

/** Its actions take the id of a loaded project. */
export function createPhotosStore({ services, accountId, settings, projects }) {
  const { files, imagePicker, images, permissions, photoLibrary } = services;
  let isDisposed = false;
  /** Undefined once the project is deleted or the account has signed out. */
  const getProject = projectId =>
    isDisposed ? undefined : projects.getState().projectsById[projectId];
  const countFreeSlots = projectId =>
    MAX_PHOTO_COUNT - getProject(projectId).photos.length;

  function savePhotoChanges(projectId, photoId, changes) {
    if (getProject(projectId)) {
      projects
        .getState()
        .updateProject(projectId, project =>
          updatePhoto(project, photoId, changes),
        );
    }
  }

  /**
   * Stores a copy of the image at `sourceUri`, then its record. Encoding it
   * again drops its location, so no shared file or report can carry one.
   */
  async function storePhoto(projectId, sourceUri) {
    if (!hasFreeSpace(files)) {
      return { errorCode: 'diskFull' };
    }
    const resizedUri = await images
      .resizeImage(sourceUri, { maxSidePx: MAX_PHOTO_SIDE_PX })
      .catch(() => null);
    if (!resizedUri) {
      return { errorCode: 'unreadableImage' };
    }
    const path = createProjectFilePath(accountId, projectId, 'jpg');
    try {
      await files.moveFile(resizedUri, path);
    } catch {
      await discardFiles(files, [resizedUri, path]);
      return { errorCode: getWriteErrorCode(files) };
    }
    if (!getProject(projectId) || countFreeSlots(projectId) === 0) {
      await discardFiles(files, [path]);
      return {
        errorCode: getProject(projectId) ? 'tooManyPhotos' : 'writeFailed',
      };
    }
    const photo = createPhoto(path);
    projects
      .getState()
      .updateProject(projectId, project => addPhoto(project, photo));
    return { photo };
  }

  async function setAutosave(isOn) {
    const isDenied =
      isOn &&
      (await permissions.requestPermission('photoLibrary')) !== 'granted';
    const photoAutosave = isOn && !isDenied;
    if (photoAutosave !== settings.getState().photoAutosave) {
      settings.getState().updateSettings({ photoAutosave });
    }
    return isDenied ? { errorCode: 'libraryDenied' } : {};
  }

  async function saveToLibrary(projectId, photoId, sourceUri) {
    try {
      const { errorCode } = await setAutosave(true);
      if (errorCode) {
        return { errorCode };
      }
      await photoLibrary.savePhoto(sourceUri);
    } catch {
      return { errorCode: 'libraryFailed' };
    }
    savePhotoChanges(projectId, photoId, { savedToLibrary: true });
    return {};
  }

  return createStore(set => ({
    /** `{ projectId, remainingCount }` while picked images are being stored. */
    pendingImport: null,

    /** Resolves to `{ errorCode: 'libraryDenied' }`, and stays off, without the permission. */
    setAutosave,

    updatePhoto: savePhotoChanges,

    dispose() {
      isDisposed = true;
    },

    /**
     * Keeps a camera shot and applies autosave. Resolves to `{ photo, errorCode }`;
     * with both, the photo is in the project but not in the device library.
     */
    async addCapturedPhoto(projectId, sourceUri) {
      const stored = await storePhoto(projectId, sourceUri);
      const autosaved =
        stored.photo && settings.getState().photoAutosave
          ? await saveToLibrary(projectId, stored.photo.id, sourceUri)
          : {};
      await discardFiles(files, [sourceUri]);
      return { ...stored, ...autosaved };
    },

    /** Opens the picker. Resolves to `{ pickedCount, addedCount, errorCode }`. */
    async importPhotos(projectId) {
      const maxCount = countFreeSlots(projectId);
      if (maxCount === 0) {
        return { pickedCount: 0, addedCount: 0, errorCode: 'tooManyPhotos' };
      }
      const sourceUris = await imagePicker.pickImages({ maxCount });
      const results = [];
      for (const sourceUri of sourceUris) {
        if (!getProject(projectId)) {
          break;
        }
        const remainingCount = sourceUris.length - results.length;
        set({ pendingImport: { projectId, remainingCount } });
        results.push(await storePhoto(projectId, sourceUri));
      }
      set({ pendingImport: null });
      await discardFiles(files, sourceUris);
      return {
        pickedCount: sourceUris.length,
        addedCount: results.filter(result => result.photo).length,
        errorCode: results.find(result => result.errorCode)?.errorCode,
      };
    },

    /** Deletes the file only once no stored record refers to it. Rejects with nothing changed. */
    async deletePhoto(projectId, photo) {
      await projects.getState().commitUpdate([projectId], project => ({
        ...removePhoto(project, photo.id),
        updatedAt: new Date().toISOString(),
      }));
      await discardFiles(files, [photo.path]);
    },
  }));
}
