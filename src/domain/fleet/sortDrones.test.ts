import fc from 'fast-check';
import { buildDrone } from '../../../test/builders';
import { sortDrones } from './sortDrones';

function sortNames(fields: object[], sortKey, direction): string[] {
  const drones = Object.freeze(fields.map(buildDrone));
  return sortDrones(drones, sortKey, direction).map(drone => drone.name);
}

test('names sort naturally, whatever their case and accents', () => {
  const names = ['5 inch', '10 inch', 'apex', 'Éclair', 'Quad 2', 'quad 10'];
  const shuffledNames = fc.shuffledSubarray(names, { minLength: names.length });
  fc.assert(
    fc.property(shuffledNames, input => {
      const fields = input.map(name => ({ name }));
      expect(sortNames(fields, 'name', 'asc')).toEqual(names);
    }),
  );
});

test.each([
  ['asc', ['Zero', 'Dry', 'All-up', 'Unweighed']],
  ['desc', ['All-up', 'Dry', 'Zero', 'Unweighed']],
])(
  'weight %s puts a drone without a weight last',
  (direction, expectedNames) => {
    const fields = [
      { name: 'Unweighed' },
      { name: 'All-up', auwG: 1000, dryWeightG: 10 },
      { name: 'Zero', auwG: 0 },
      { name: 'Dry', dryWeightG: 90 },
    ];

    expect(sortNames(fields, 'weight', direction)).toEqual(expectedNames);
  },
);

test.each(['createdAt', 'updatedAt'])(
  '%s sorts by instant across offsets',
  key => {
    const fields = [
      { name: 'Earlier', [key]: '2026-03-12T23:00:00+09:00' },
      { name: 'Later', [key]: '2026-03-12T15:00:00Z' },
    ];

    expect(sortNames(fields, key, 'desc')).toEqual(['Later', 'Earlier']);
  },
);

test.each(['asc', 'desc'])('equal keys keep their order in %s', direction => {
  const fields = ['B', 'C', 'A'].map(name => ({ name, auwG: 250 }));

  expect(sortNames(fields, 'weight', direction)).toEqual(['B', 'C', 'A']);
});
