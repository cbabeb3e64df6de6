import fc from 'fast-check';
import { buildDrone, buildFullDrone } from '../../../test/builders';
import { createDroneSearch } from './searchDrones';

const DRONES = [
  buildFullDrone(),
  buildDrone({ name: 'Größe Ø', frame: 'Éclair (v2)' }),
  buildDrone({ name: 'Whoop', notes: 'Bent\nmotor' }),
];

test.each([
  ['  ', ['Fiver', 'Größe Ø', 'Whoop']],
  ['FIVER', ['Fiver']],
  ['eclair', ['Größe Ø']],
  ['grosse o', ['Größe Ø']],
  ['whóóp', ['Whoop']],
  ['(v2', ['Größe Ø']],
  ['motor bent', ['Whoop']],
  ['elrs 4.5', ['Fiver']],
  ['1950kv', ['Fiver']],
  ['bluejay', ['Fiver']],
  ['fiver whoop', []],
  ['.*', []],
  ['null', []],
  ['other', []],
])('%j finds %j', (query, expectedNames) => {
  const matches = createDroneSearch(DRONES)(query);

  expect(matches.map(drone => drone.name)).toEqual(expectedNames);
});

test('earlier queries do not change the result', () => {
  const query = fc.string({ unit: fc.constantFrom(...'eoÉrw '), maxLength: 3 });
  fc.assert(
    fc.property(fc.array(query, { minLength: 5 }), queries => {
      const searchDrones = createDroneSearch(DRONES);
      for (const text of queries) {
        expect(searchDrones(text)).toEqual(createDroneSearch(DRONES)(text));
      }
    }),
  );
});

test('an edited drone is found by its new text only', () => {
  createDroneSearch(DRONES)('fiver');

  const searchDrones = createDroneSearch([{ ...DRONES[0], name: 'Sixer' }]);

  expect(searchDrones('sixer')).toHaveLength(1);
  expect(searchDrones('fiver')).toHaveLength(0);
});
