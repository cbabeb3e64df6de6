import { buildDrone } from '../../../test/builders';
import { droneSchema } from './drone';

test.each([
  ['dryWeightG', 0, 5000],
  ['auwG', 0, 5000],
  ['propSizeIn', 1, 13],
  ['wheelbaseMm', 40, 1500],
  ['power.cells', 1, 12],
  ['power.capacityMah', 50, 30_000],
  ['components.motorKv', 100, 60_000],
])('%s ranges from %d to %d', (path, min, max) => {
  function isAccepted(value: number): boolean {
    const fields = path
      .split('.')
      .reduceRight((child, key) => ({ [key]: child }), value);
    return droneSchema.safeParse({ ...buildDrone(), ...fields }).success;
  }

  expect([min - 1, min, max, max + 1].filter(isAccepted)).toEqual([min, max]);
});

test('the input limits do not apply to a stored drone', () => {
  const fields = {
    frame: 'x'.repeat(201),
    notes: 'x'.repeat(20_001),
    power: { packCount: 100 },
  };

  expect(buildDrone(fields)).toMatchObject(fields);
});
