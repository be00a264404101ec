import { LOGO_IMAGE_OPTIONS } from '../../domain/report/reportForms';
import { discardFiles } from '../../storage/projectFiles';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };
// About 300 dpi at the printed sizes. Many photos get fewer pixels each, since
// the whole document crosses to the native printer as one string.
const SNAPSHOT_OPTIONS = { maxSidePx: 1300, format: 'jpg' };
const PHOTO_SIDES_PX = [
  { maxCount: 30, maxSidePx: 900 },
  { maxCount: 120, maxSidePx: 560 },
  { maxCount: Infinity, maxSidePx: 360 },
];

async function readDataUri({ files, images }, path, options) {
  const resizedUri = await images.resizeImage(files.getUri(path), options);
  try {
    const base64 = await files.readBase64(resizedUri);
    return `data:${MIME_TYPES[options.format]};base64,${base64}`;
  } finally {
    await discardFiles(files, [resizedUri]);
  }
}

/**
 * Resolves to the `images` of `buildReportHtml`, and the `missingImageCount` of
 * files that could not be read, which are left out.
 */
export async function loadReportImages({
  services,
  project,
  business,
  kind,
  signal,
}) {
  let missingImageCount = 0;

  // One at a time: a decoded photo takes tens of megabytes.
  async function loadEach(records, options) {
    const loaded = [];
    for (const record of records) {
      if (signal.aborted) {
        break;
      }
      try {
        const dataUri = await readDataUri(services, record.path, options);
        loaded.push({ ...record, dataUri });
      } catch {
        missingImageCount += 1;
      }
    }
    return loaded;
  }

  const chosenPhotos =
    kind === 'installer'
      ? project.photos.filter(photo => photo.isInReport)
      : [];
  const { maxSidePx } = PHOTO_SIDES_PX.find(
    ({ maxCount }) => chosenPhotos.length <= maxCount,
  );
  const logos = business.logoPath ? [{ path: business.logoPath }] : [];
  const images = {
    logo: (await loadEach(logos, LOGO_IMAGE_OPTIONS))[0]?.dataUri ?? null,
    snapshots: await loadEach(project.snapshots, SNAPSHOT_OPTIONS),
    photos: await loadEach(chosenPhotos, { maxSidePx, format: 'jpg' }),
  };
  return { images, missingImageCount };
}
