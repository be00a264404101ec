import { createId } from '../../utils/createId';
import { findRoom } from '../plan/walls';

export function createPhoto(path) {
  return {
    id: createId(),
    path,
    takenAt: new Date().toISOString(),
    savedToLibrary: false,
    caption: null,
    roomId: null,
    isInReport: false,
  };
}

export function addPhoto(project, photo) {
  return { ...project, photos: [...project.photos, photo] };
}

export function updatePhoto(project, photoId, changes) {
  const photos = project.photos.map(photo =>
    photo.id === photoId ? { ...photo, ...changes } : photo,
  );
  return { ...project, photos };
}

export function removePhoto(project, photoId) {
  const photos = project.photos.filter(photo => photo.id !== photoId);
  return { ...project, photos };
}

/** Returns null when the photo has no room, or its room has been deleted. */
export function findPhotoRoom(project, photo) {
  return findRoom(project.plan, photo.roomId);
}

export function listPhotosNewestFirst(project) {
  return [...project.photos].reverse();
}
