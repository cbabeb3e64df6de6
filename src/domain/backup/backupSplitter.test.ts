import { Buffer } from 'buffer';
import fc from 'fast-check';
import { textArbitrary } from '../../../test/arbitraries';
import { MAX_DRONE_COUNT, MAX_PHOTO_BYTES } from '../limits';
import { MAX_NESTING_DEPTH, MAX_TEXT_BYTES } from './backupLimits';
import { BackupSplitter, unescapeJsonString } from './backupSplitter';

function splitText(text, chunkLength = Infinity) {
  const bytes = Buffer.from(text).toString('latin1');
  const splitter = new BackupSplitter();
  const chunks = [];
  for (let start = 0; start < bytes.length; start += chunkLength) {
    chunks.push(splitter.splitChunk(bytes.slice(start, start + chunkLength)));
  }
  const decodeBytes = value => Buffer.from(value, 'latin1').toString();
  return {
    text: decodeBytes(chunks.map(chunk => chunk.text).join('')),
    photos: chunks.flatMap(chunk => chunk.photos).map(decodeBytes),
  };
}

/** Parses the remainder and puts each photo back. */
function reassembleDocument({ text, photos }) {
  const document = JSON.parse(text);
  for (const photo of document.photos) {
    photo.base64 = unescapeJsonString(photos[Number(photo.base64)]);
  }
  return document;
}

function getRefusalDetail(runSplitter) {
  try {
    runSplitter();
  } catch (error) {
    return error.detail;
  }
  return null;
}

const keyArbitrary = fc.oneof(
  fc.constantFrom('base64', 'photos'),
  textArbitrary,
);
const { value: valueArbitrary } = fc.letrec(tie => ({
  value: fc.oneof(
    { maxDepth: 3 },
    keyArbitrary,
    fc.constantFrom(null, true, 1.5),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.dictionary(keyArbitrary, tie('value'), { maxKeys: 3 }),
  ),
}));
const documentArbitrary = fc.record({
  drones: valueArbitrary,
  photos: fc.array(
    fc.record({
      id: keyArbitrary,
      base64: fc.oneof(fc.base64String(), textArbitrary),
      extra: valueArbitrary,
    }),
  ),
  extra: valueArbitrary,
});
const writerArbitrary = fc.constantFrom(
  document => JSON.stringify(document),
  document => JSON.stringify(document, null, '\t').replaceAll('\n', '\r\n'),
  document => JSON.stringify(document).replaceAll('/', '\\/'),
  document => JSON.stringify(document).replaceAll('s', '\\u0073'),
);

test('any document, split at any chunk boundary, equals JSON.parse of the whole text', () => {
  fc.assert(
    fc.property(
      documentArbitrary,
      writerArbitrary,
      fc.integer({ min: 1, max: 200 }),
      (document, writeDocument, chunkLength) => {
        const text = writeDocument(document);
        expect(reassembleDocument(splitText(text, chunkLength))).toEqual(
          JSON.parse(text),
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('the remainder of a truncated file is never valid JSON', () => {
  const text = '{"photos":[{"id":"a","base64":"QU\\/D"}],"drones":[]}';
  for (let length = 1; length < text.length; length += 1) {
    const remainder = splitText(text.slice(0, length)).text;
    expect(() => JSON.parse(remainder)).toThrow();
  }
});

test('photo data is replaced by its index', () => {
  expect(
    splitText('{"photos":[{"base64":"QUJD"},{"base64" : "RA=="}]}'),
  ).toEqual({
    text: '{"photos":[{"base64":"0"},{"base64" : "1"}]}',
    photos: ['QUJD', 'RA=='],
  });
});

test.each([
  ['in a note', { drones: [{ notes: '"photos":[{"base64":"QUJD"}]' }] }],
  ['as an unknown field of a drone', { drones: [{ base64: 'QUJD' }] }],
  [
    'below an unknown field of a photo',
    { photos: [{ extra: { base64: 'QUJD' } }] },
  ],
  ['with a number as its value', { photos: [{ base64: 1, id: 'a' }] }],
])('base64 %s stays text', (_, document) => {
  const text = JSON.stringify(document);
  expect(splitText(text)).toEqual({ text, photos: [] });
});

test('a file that is not a JSON object is refused at its first chunk', () => {
  expect(() => new BackupSplitter().splitChunk('%PDF-1.4')).toThrow(
    'This file is not a valid fleet backup',
  );
});

test('nesting up to the limit is accepted', () => {
  const text = '{"a":'.repeat(MAX_NESTING_DEPTH);
  expect(splitText(text).text).toBe(text);
});

test.each([
  ['32 levels', () => '{"a":'.repeat(MAX_NESTING_DEPTH + 1)],
  ['10,000 drones', () => `{"drones":[${'{},'.repeat(MAX_DRONE_COUNT + 1)}`],
  [
    '10,000 drones, with one photo',
    () => `{"photos":[${'{},'.repeat(MAX_DRONE_COUNT + 1)}`,
  ],
  [
    '10 MB',
    () => `{"photos":[{"base64":"${'A'.repeat(2 * MAX_PHOTO_BYTES + 1)}`,
  ],
  ['96 MB of text', () => `{"notes":"${'A'.repeat(MAX_TEXT_BYTES)}`],
])('more than %s is refused before the file ends', (limit, createChunk) => {
  expect(
    getRefusalDetail(() => new BackupSplitter().splitChunk(createChunk())),
  ).toContain(limit);
});
