import { generatePDF } from 'react-native-html-to-pdf';
import { createPdf } from './pdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const JOB = { html: '<p></p>', widthPt: 595, heightPt: 842 };

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset().mockResolvedValue({ filePath: '/cache/a.pdf' });
});

test('resolves to a file URI', async () => {
  await expect(createPdf().printHtml(JOB)).resolves.toBe('file:///cache/a.pdf');
});

test('prints at the paper size without an inset', async () => {
  await createPdf().printHtml(JOB);
  expect(generatePDF.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    padding: 0,
  });
});

test('a second job waits for the first', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const pdf = createPdf();
  pdf.printHtml(JOB).catch(() => {});
  pdf.printHtml(JOB);
  await jest.advanceTimersByTimeAsync(1000);
  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('a job that never settles times out', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const outcome = createPdf()
    .printHtml(JOB)
    .catch(error => error.code);
  await jest.advanceTimersByTimeAsync(45000);
  expect(await outcome).toBe('timeout');
});

test('a failed job does not block the next', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  const pdf = createPdf();
  await pdf.printHtml(JOB).catch(() => {});
  await expect(pdf.printHtml(JOB)).resolves.toBe('file:///cache/a.pdf');
});
