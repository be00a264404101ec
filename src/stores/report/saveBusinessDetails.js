import { toBusiness } from '../../domain/report/reportForms';
import { discardFiles } from '../../storage/projectFiles';
import { createId } from '../../utils/createId';

/**
 * Saves the business form's `values`. A new logo is copied out of the cache
 * first, so nothing changes if that fails.
 */
export async function saveBusinessDetails({ files, stores, values }) {
  const { accountId, settings, storage } = stores;
  const previousPath = settings.getState().business.logoPath;
  let { logoPath } = values;
  if (logoPath !== null && logoPath !== previousPath) {
    // A new name, because images are cached by URI.
    logoPath = `${accountId}/logo-${createId()}.png`;
    await files.copyFile(values.logoPath, logoPath);
  }
  settings.getState().updateSettings({
    business: { ...toBusiness(values), logoPath },
    paperSize: values.paperSize,
  });

  await storage.flush();
  const isSaved = !storage.status.getState().hasUnsavedChanges;
  if (isSaved && previousPath !== null && previousPath !== logoPath) {
    await discardFiles(files, [previousPath]);
  }
}
