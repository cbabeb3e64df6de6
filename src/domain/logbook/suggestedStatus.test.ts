import { getSuggestedStatus } from './suggestedStatus';

test.each([
  ['crash', 'ready', 'maintenance'],
  ['crash', 'building', 'maintenance'],
  ['crash', 'maintenance', null],
  ['crash', 'retired', null],
  ['repair', 'maintenance', 'ready'],
  ['repair', 'grounded', 'ready'],
  ['repair', 'ready', null],
  ['flight', 'maintenance', null],
  ['partChange', 'maintenance', 'ready'],
  ['partChange', 'building', null],
  ['note', 'ready', null],
])('a %s of a drone in %s suggests %s', (kind, status, expectedStatus) => {
  expect(getSuggestedStatus(kind, status)).toBe(expectedStatus);
});
