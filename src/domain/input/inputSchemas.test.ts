import {
  createNameSchema,
  createNumberInputSchema,
  createRequiredNumberInputSchema,
  createTextInputSchema,
} from './inputSchemas';

const RANGE = { min: 0, max: 99, isInteger: true };

function getMessage(schema, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0].message;
}

test('an untouched number is kept, even past the input limit', () => {
  const schema = createNumberInputSchema(RANGE, 150);

  expect(schema.parse('150')).toBe(150);
  expect(getMessage(schema, '151')).toBe('Enter 0 to 99');
});

test('a required number refuses empty text and accepts zero', () => {
  const schema = createRequiredNumberInputSchema(RANGE);

  expect(getMessage(schema, ' ')).toBe('Enter a number');
  expect(schema.parse('0')).toBe(0);
});

test('untouched text is kept as it is, even past the input limit', () => {
  const schema = createTextInputSchema(3, ' stored ');

  expect(schema.parse(' stored ')).toBe(' stored ');
  expect(getMessage(schema, 'edited')).toBe('Use at most 3 characters');
});

test('edited text loses its surrounding spaces and null characters', () => {
  expect(createTextInputSchema(3).parse(' a\0bc ')).toBe('abc');
});

test.each(['', '   ', '\0'])('a name of %j is missing', text => {
  expect(getMessage(createNameSchema(3, 'Missing'), text)).toBe('Missing');
});

test('an emoji counts as one character of a name', () => {
  const schema = createNameSchema(3, 'Missing');

  expect(schema.parse('🚁🚁🚁')).toBe('🚁🚁🚁');
  expect(getMessage(schema, '🚁🚁🚁🚁')).toBe('Use at most 3 characters');
});
