/** From Home, opens the report of the project `name`. */
export async function openReport(app, name) {
  await app.tapButton(`Project menu for ${name}`);
  await app.tapButton('Report');
}

/** Waits for the previewed PDF titled `title` and returns the text of each page. */
export async function readPdfPages(app, title = 'Quote') {
  const pages = app.page.getByRole('img', { name: /^PDF page/ });
  await pages.first().filter({ hasText: title }).waitFor({ timeout: 90000 });
  return pages.allTextContents();
}

export function showInstallerCopy(app) {
  return app.page.getByRole('radio', { name: 'Installer copy' }).tap();
}

/** Returns `photoCount` photo records that are chosen for the installer copy. */
export function createReportPhotos(project, photoCount) {
  const { rooms } = project.plan;
  return Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index}`,
    path: `photos/${index}.jpg`,
    takenAt: project.createdAt,
    savedToLibrary: false,
    caption: index % 2 === 0 ? 'Existing floor before removal' : null,
    roomId: rooms[index % rooms.length].id,
    isInReport: true,
  }));
}

/**
 * Writes a 1200 × 1600 JPEG for each of `photos`. Its grain compresses worse
 * than a room does, and keeps the printer from storing equal images once.
 */
export function writePhotoFiles(app, photos) {
  return app.page.evaluate(
    async paths => {
      const { files } = (await window.previewReady).services;
      const grain = new OffscreenCanvas(300, 400);
      const photo = new OffscreenCanvas(1200, 1600);
      for (const path of paths) {
        const pixels = new ImageData(grain.width, grain.height);
        for (let offset = 0; offset < pixels.data.length; offset += 4) {
          const level = Math.random() * 110;
          pixels.data.set([level + 130, level + 95, level + 60, 255], offset);
        }
        grain.getContext('2d').putImageData(pixels, 0, 0);
        photo
          .getContext('2d')
          .drawImage(grain, 0, 0, photo.width, photo.height);
        const blob = await photo.convertToBlob({ type: 'image/jpeg' });
        await files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
      }
    },
    photos.map(({ path }) => path),
  );
}
