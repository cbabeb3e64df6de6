import { buildEntry } from '../../../test/builders';
import { formatDuration, formatEntryTitle } from './entryLabels';

test.each([
  [0, ''],
  [45, '45 s'],
  [240, '4 min'],
  [270, '4 min 30 s'],
  [3600, '1 h'],
  [43_530, '12 h 5 min'],
  [3_600_000, '1,000 h'],
])('%i seconds read %j', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
  ['Flight · 1 pack', {}],
  ['Flight · 3 packs · 12 min', { packCount: 3, durationSeconds: 720 }],
  ['Crash', { kind: 'crash' }],
  ['Repair · serviced', { kind: 'repair', resetsService: true }],
  ['Part change', { kind: 'partChange' }],
  ['Set to Grounded', { kind: 'statusChange', status: 'grounded' }],
  ['Status change', { kind: 'statusChange' }],
])('an entry is titled %j', (expectedTitle, fields) => {
  expect(formatEntryTitle(buildEntry('drone', fields))).toBe(expectedTitle);
});
