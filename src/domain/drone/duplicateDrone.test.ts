import fc from 'fast-check';
import { buildFullDrone } from '../../../test/builders';
import { droneSchema } from './drone';
import { createCopyName, createDroneCopy } from './duplicateDrone';

test.each([
  ['Fiver', [], 'Fiver (copy)'],
  ['Fiver', ['Fiver (copy)'], 'Fiver (copy 2)'],
  ['Fiver', ['Fiver (copy)', 'Fiver (copy 3)'], 'Fiver (copy 2)'],
  ['Fiver (copy)', ['Fiver (copy)'], 'Fiver (copy 2)'],
  ['x'.repeat(60), [], `${'x'.repeat(53)} (copy)`],
  ['🚁'.repeat(60), [], `${'🚁'.repeat(53)} (copy)`],
])('the copy of %s among %j is %s', (name, existingNames, expectedName) => {
  expect(createCopyName(name, existingNames)).toBe(expectedName);
});

test('repeated copies of any name get distinct, valid names', () => {
  const nameSchema = droneSchema.shape.name;
  const validName = fc
    .string({ unit: 'binary', maxLength: 60, size: 'max' })
    .map(text => nameSchema.safeParse(text).data ?? 'Fiver');
  fc.assert(
    fc.property(validName, name => {
      const names = [name];
      while (names.length < 13) {
        names.push(nameSchema.parse(createCopyName(name, names)));
      }
      expect(new Set(names).size).toBe(13);
    }),
  );
});

test('a copy has its own id and dates, and no flight history', () => {
  const timestamp = '2026-08-01T10:00:00.000Z';
  jest.useFakeTimers({ now: new Date(timestamp) });
  const source = buildFullDrone({ startingPackCount: 120 });

  const copy = createDroneCopy(source, [], 'copy.jpg');
  jest.useRealTimers();

  expect(copy.id).not.toBe(source.id);
  expect(copy).toMatchObject({
    createdAt: timestamp,
    updatedAt: timestamp,
    photoUri: 'copy.jpg',
    startingPackCount: null,
  });
});
