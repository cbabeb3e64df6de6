import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfRenderer, RENDER_TIMEOUT_MS } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: async () => true }));
jest.useFakeTimers();

const A4 = { width: 595, height: 842, margin: 36 };
const RESULT = {
  filePath: '/cache/report4821.pdf',
  numberOfPages: '2',
  base64: '',
};

beforeEach(() => {
  generatePDF.mockReset().mockResolvedValue(RESULT);
});

test('returns the path that the library chose', async () => {
  expect(await createPdfRenderer().renderPdf('<p>', A4)).toBe(RESULT.filePath);
});

test("leaves the margins to the document's @page rule", async () => {
  await createPdfRenderer().renderPdf('<p>', A4);
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
  );
});

test('starts no conversion while another is running', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const renderer = createPdfRenderer();
  renderer.renderPdf('<p>1', A4).catch(() => {});
  renderer.renderPdf('<p>2', A4);
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('renders the next document after a failure', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF conversion timed out'));
  const renderer = createPdfRenderer();
  await expect(renderer.renderPdf('<p>1', A4)).rejects.toThrow('timed out');
  expect(await renderer.renderPdf('<p>2', A4)).toBe(RESULT.filePath);
});
