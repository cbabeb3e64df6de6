import { toFilePath, toFileUri } from './fileUri';

const PATH = '/cache/50% #1?/Büro.pdf';
const URI = 'file:///cache/50%25%20%231%3F/B%C3%BCro.pdf';

test('percent-encodes each path segment', () => {
  expect(toFileUri(PATH)).toBe(URI);
});

test('removes the scheme and the percent-encoding', () => {
  expect(toFilePath(URI)).toBe(PATH);
});
