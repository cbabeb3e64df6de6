import fc from 'fast-check';
import { buildEntry } from '../../../test/builders';
import {
  createEntryFormSchema,
  createEntryFormValues,
  parseDurationInput,
} from './entryForm';
import { DURATION_SECONDS_RANGE, FLIGHT_PACK_RANGE } from './logEntry';

const FLIGHT = buildEntry('drone', {
  packCount: 2,
  durationSeconds: 270,
  packIds: ['first', 'second'],
});

function submitForm(entry, changes = {}) {
  return createEntryFormSchema(entry).safeParse({
    ...createEntryFormValues(entry),
    ...changes,
  });
}

function getFieldErrors(entry, changes) {
  const issues = submitForm(entry, changes).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path, message]));
}

test.each([
  ['', null],
  ['4', 240],
  ['4,5', 270],
  ['4.5 min', 270],
  [' 4:30 ', 270],
  ['0:45', 45],
  ['1440', 86_400],
])('the duration %j is %s seconds', (text, expectedSeconds) => {
  expect(parseDurationInput(text)).toEqual({ value: expectedSeconds });
});

test.each(['0', '0:00', '-3', '4:75', '1:02:03', '1440:01', 'long'])(
  'the duration %j is refused',
  text => {
    expect(parseDurationInput(text).error).toContain('Enter minutes');
  },
);

test('saving an untouched flight changes nothing', () => {
  fc.assert(
    fc.property(
      fc.record({
        packCount: fc.integer(FLIGHT_PACK_RANGE),
        durationSeconds: fc.option(fc.integer(DURATION_SECONDS_RANGE)),
        note: fc.string(),
      }),
      fields => {
        const entry = buildEntry('drone', fields);
        expect(submitForm(entry).data).toEqual(entry);
      },
    ),
  );
});

test.each([
  [{ packCount: '' }, { packCount: 'Enter a number' }],
  [{ packCount: '0' }, { packCount: 'Enter 1 to 99 packs' }],
  [{ packCount: '2.5' }, { packCount: 'Enter a whole number' }],
  [{ packCount: '1' }, { packCount: 'You chose 2 packs below' }],
  [{ droneId: '' }, { droneId: 'Choose a drone' }],
  [{ kind: 'note', note: '  ' }, { note: 'Write a few words' }],
  [{ kind: 'partChange' }, { note: 'Write a few words' }],
  [{ note: 'x'.repeat(20_001) }, { note: 'Use at most 20,000 characters' }],
])('invalid input %# is reported at its field', (changes, expectedErrors) => {
  expect(getFieldErrors(FLIGHT, changes)).toEqual(expectedErrors);
});

test('every invalid field is reported by one save', () => {
  const errors = getFieldErrors(FLIGHT, {
    droneId: '',
    packCount: '0',
    duration: 'long',
  });
  expect(Object.keys(errors).sort()).toEqual([
    'droneId',
    'duration',
    'packCount',
  ]);
});

test('a flight that becomes a crash loses its flight fields, even invalid ones', () => {
  expect(
    submitForm(FLIGHT, { kind: 'crash', duration: 'long' }).data,
  ).toMatchObject({ packCount: 0, durationSeconds: null, packIds: [] });
});

test('a crash that becomes a flight starts with one pack', () => {
  const crash = buildEntry('drone', { kind: 'crash' });
  expect(submitForm(crash, { kind: 'flight' }).data.packCount).toBe(1);
});

test('only a repair resets the service interval', () => {
  const repair = buildEntry('drone', { kind: 'repair', resetsService: true });
  expect(submitForm(repair).data.resetsService).toBe(true);
  expect(submitForm(repair, { kind: 'crash' }).data.resetsService).toBe(false);
});

test('a status change keeps its status when it gains a reason', () => {
  const entry = buildEntry('drone', {
    kind: 'statusChange',
    status: 'retired',
  });
  expect(submitForm(entry, { note: ' Sold ' }).data).toEqual({
    ...entry,
    note: 'Sold',
  });
});
