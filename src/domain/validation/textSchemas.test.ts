import { createOptionalTextSchema, createRequiredTextSchema } from './textSchemas';

const t = (key) => key;

test('stores every kind of line break as a line feed', () => {
  expect(createOptionalTextSchema(t, 10).parse('a\r\nb\rc\nd')).toBe('a\nb\nc\nd');
});

test('keeps the text after a NUL character', () => {
  expect(createOptionalTextSchema(t, 10).parse('a\0b')).toBe('ab');
});

test('applies the limit after trimming', () => {
  expect(createOptionalTextSchema(t, 3).parse('  abc  ')).toBe('abc');
});

test('treats required text of spaces as missing', () => {
  expect(createRequiredTextSchema(t, 3, 'Required').safeParse('  ').error.issues).toMatchObject([
    { message: 'Required' },
  ]);
});
