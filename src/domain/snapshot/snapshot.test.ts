import { buildSnapshot } from '../../../test/builders';
import { formatSnapshotSource, snapshotLabelSchema } from './snapshot';

test.each([
  [{}, '15 Jun 2026, 09:05 · Betaflight 4.5.1'],
  [{ fcVersion: null }, '15 Jun 2026, 09:05 · Betaflight'],
  [{ fcFirmware: null, fcVersion: null }, '15 Jun 2026, 09:05'],
])('the source of a snapshot with %j reads %j', (fields, expectedText) => {
  const createdAt = new Date('2026-06-15T09:05').toISOString();
  expect(
    formatSnapshotSource(buildSnapshot('drone', { createdAt, ...fields })),
  ).toBe(expectedText);
});

test.each([
  ['  ', 'Give this snapshot a label'],
  ['x'.repeat(61), 'Use at most 60 characters'],
])('the label %j is refused', (label, expectedMessage) => {
  expect(snapshotLabelSchema.safeParse({ label }).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
