import fc from 'fast-check';
import { buildFullDrone } from '../../../test/builders';
import {
  createFormSchema,
  createFormValues,
  getWeightWarning,
  listInvalidSections,
} from './droneForm';
import { WEIGHT_UNITS } from './weight';

function submitForm(drone, edits = {}, unit = 'g') {
  return createFormSchema(drone, unit).safeParse({
    ...createFormValues(drone, unit),
    ...edits,
  });
}

function listErrorPaths(result): string[] {
  return result.error?.issues.map(issue => issue.path.join('.')) ?? [];
}

test('a blank form lacks only its name and its class', () => {
  expect(listErrorPaths(submitForm(undefined))).toEqual(['name', 'droneClass']);
});

test('an untouched form gives back the stored drone, in either unit', () => {
  const weight = fc.option(fc.double({ min: 0, max: 5000, noNaN: true }));
  const overrides = fc.record({
    dryWeightG: weight,
    auwG: weight,
    propSizeIn: fc.option(fc.double({ min: 1, max: 13, noNaN: true })),
    frame: fc.string({ maxLength: 300, size: 'max' }),
    power: fc.record({ packCount: fc.option(fc.nat(500)) }),
  });
  fc.assert(
    fc.property(overrides, fc.constantFrom(...WEIGHT_UNITS), (fields, unit) => {
      const drone = buildFullDrone(fields);
      const { id, createdAt, updatedAt } = drone;
      const output = submitForm(drone, {}, unit).data;
      expect({ ...output, id, createdAt, updatedAt }).toEqual({
        ...drone,
        pendingSnapshots: [],
      });
    }),
  );
});

test('an emptied number field stores null', () => {
  const { data } = submitForm(buildFullDrone(), { auwG: '', wheelbaseMm: ' ' });

  expect(data).toMatchObject({ auwG: null, wheelbaseMm: null });
});

test('notes take 20,000 characters and no more', () => {
  const submitNotes = length =>
    submitForm(buildFullDrone(), { notes: 'x'.repeat(length) });

  expect(listErrorPaths(submitNotes(20_000))).toEqual([]);
  expect(listErrorPaths(submitNotes(20_001))).toEqual(['notes']);
});

test('invalid sections come in tab order, with rates under Software', () => {
  const errors = { notes: {}, rates: {}, auwG: {}, name: {} };

  expect(listInvalidSections(errors)).toEqual(['general', 'software', 'notes']);
});

test.each([
  ['399,5', '400', 'Lighter than dry weight'],
  ['0', '400', 'Lighter than dry weight'],
  ['400', '400', null],
  ['1000', '400', null],
  ['', '400', null],
  ['400', '', null],
  ['heavy', '400', null],
])('all-up %j with dry %j warns %j', (allUpText, dryText, warning) => {
  expect(getWeightWarning(allUpText, dryText, 'g')).toBe(warning);
});
