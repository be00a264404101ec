import { buildReportHtml } from '../../domain/report/buildReportHtml';
import { getPageMetrics } from '../../domain/report/layout/pageMetrics';
import { loadReportImages } from './loadReportImages';

/**
 * Waits for the roll plans, prints the report of `kind` and resolves to
 * `{ uri, printedAt, missingImageCount }`. It rejects if `signal` aborts before
 * printing.
 */
export async function printReport({
  services,
  rollPlans,
  project,
  settings,
  kind,
  signal,
}) {
  const [rollPlansByProductId, { images, missingImageCount }] =
    await Promise.all([
      rollPlans.getState().resolveRollPlans(project.id),
      loadReportImages({
        services,
        project,
        business: settings.business,
        kind,
        signal,
      }),
    ]);
  if (signal.aborted) {
    throw new Error(`Printing of projectId=${project.id} was aborted`);
  }
  const printedAt = new Date();
  const html = buildReportHtml({
    kind,
    project,
    rollPlansByProductId,
    settings,
    images,
    now: printedAt,
    locale: services.locale,
  });
  const { widthPt, heightPt } = getPageMetrics(settings.paperSize);
  const uri = await services.pdf.printHtml({ html, widthPt, heightPt });
  return { uri, printedAt, missingImageCount };
}
