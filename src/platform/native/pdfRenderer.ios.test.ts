import { exists } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfRenderer, RENDER_TIMEOUT_MS } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn() }));
jest.useFakeTimers();

const LETTER = { width: 612, height: 792, margin: 36 };
const renderReport = () => createPdfRenderer().renderPdf('<p>', LETTER);

beforeEach(() => {
  exists.mockResolvedValue(true);
  generatePDF.mockImplementation(async ({ fileName }) => ({
    filePath: `/tmp/${fileName}.pdf`,
    numberOfPages: '1',
    base64: '',
  }));
});

test('takes the margins from padding alone', async () => {
  await renderReport();
  expect(generatePDF.mock.lastCall[0]).toMatchObject({
    html: '<p><style>@page { margin: 0; }</style>',
    padding: 36,
  });
});

test("replaces the library's beige page colour with white", async () => {
  await renderReport();
  expect(generatePDF.mock.lastCall[0].bgColor).toBe('#FFFFFF');
});

test('never overwrites an earlier PDF', async () => {
  expect(await renderReport()).not.toBe(await renderReport());
});

test('rejects when the library resolves without writing the file', async () => {
  exists.mockResolvedValue(false);
  await expect(renderReport()).rejects.toThrow('wrote no file');
});

test('rejects when the web view never finishes loading', async () => {
  generatePDF.mockReturnValue(new Promise(() => {}));
  const renderError = renderReport().catch(error => error);
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
  expect((await renderError).message).toMatch('timed out');
});
