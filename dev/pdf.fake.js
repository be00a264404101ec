const encodeHtml = ({ html }) => new TextEncoder().encode(html);

/** `printToBytes(job)` stands in for the printer and defaults to the HTML's bytes. */
export function createFakePdf({ files, printToBytes = encodeHtml }) {
  const printedJobs = [];
  let behavior = 'prints';

  return {
    async printHtml(job) {
      if (behavior === 'fails') {
        throw new Error('PDF_WRITE_FAILED');
      }
      if (behavior === 'hangs') {
        await new Promise(() => {});
      }
      const bytes = await printToBytes(job);
      printedJobs.push(job);
      return files.controls.addCacheFile('printed.pdf', bytes);
    },
    controls: {
      listPrintedJobs: () => printedJobs,
      /** `value` is 'prints', 'fails' or 'hangs'. */
      setBehavior(value) {
        behavior = value;
      },
    },
  };
}
