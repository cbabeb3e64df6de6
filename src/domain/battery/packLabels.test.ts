import fc from 'fast-check';
import { buildPack } from '../../../test/builders';
import { batteryPackSchema } from './batteryPack';
import { createPackLabels, formatPackSpecification } from './packLabels';

test.each([
  ['CNHL', 1, [], ['CNHL']],
  ['CNHL', 3, [], ['CNHL #1', 'CNHL #2', 'CNHL #3']],
  ['CNHL', 1, ['CNHL'], ['CNHL #2']],
  ['CNHL', 1, ['CNHL #1', 'CNHL #2'], ['CNHL #3']],
  ['CNHL', 2, ['CNHL #1', 'CNHL #3'], ['CNHL #2', 'CNHL #4']],
  ['CNHL #7', 1, ['CNHL #1'], ['CNHL #7']],
  ['CNHL #1', 1, ['CNHL #1'], ['CNHL #2']],
  ['CNHL #7', 2, [], ['CNHL #7', 'CNHL #8']],
  ['GNB 1300', 2, [], ['GNB 1300 #1', 'GNB 1300 #2']],
  ['#1', 2, [], ['#1', '#2']],
])('%j × %i beside %j gives %j', (label, count, existingLabels, expected) => {
  expect(createPackLabels(label, count, existingLabels)).toEqual(expected);
});

test('any series of additions gives distinct, valid labels', () => {
  const label = fc.constantFrom(
    'A',
    'A #2',
    '#3',
    'x'.repeat(60),
    '🔋'.repeat(60),
    `A #${'9'.repeat(57)}`,
  );
  const additions = fc.array(fc.tuple(label, fc.integer({ min: 1, max: 12 })));
  fc.assert(
    fc.property(additions, series => {
      const labels = [];
      for (const [typedLabel, count] of series) {
        labels.push(...createPackLabels(typedLabel, count, labels));
      }
      expect(new Set(labels).size).toBe(
        series.reduce((sum, [, count]) => sum + count, 0),
      );
      expect(
        labels.map(text => batteryPackSchema.shape.label.parse(text)),
      ).toEqual(labels);
    }),
  );
});

test.each([
  [{}, '6S · 1,300 mAh · LiPo · XT60'],
  [{ capacityMah: null, connector: 'other' }, '6S · LiPo'],
])('a pack with %j reads %j', (fields, expectedText) => {
  expect(formatPackSpecification(buildPack(fields))).toBe(expectedText);
});
