import fc from 'fast-check';
import { DEFAULT_PREFERENCES, preferencesSchema } from './preferences';

test('an unreadable preference falls back alone', () => {
  const stored = { theme: 'sepia', lastBackupAt: 'May', weightUnit: 'oz' };

  expect(preferencesSchema.parse(stored)).toEqual({
    ...DEFAULT_PREFERENCES,
    weightUnit: 'oz',
  });
});

test('no JSON value of a preference makes the others unreadable', () => {
  const key = fc.constantFrom(...Object.keys(DEFAULT_PREFERENCES));
  fc.assert(
    fc.property(fc.dictionary(key, fc.jsonValue()), stored => {
      expect(preferencesSchema.safeParse(stored).success).toBe(true);
    }),
  );
});
