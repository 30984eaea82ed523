import { getInitials } from './getInitials';
import { contactFieldsSchema, EMPTY_FIELDS, type ContactFields } from './personalContact';

function getErrors(fields: Partial<ContactFields>) {
  const result = contactFieldsSchema.safeParse({
    ...EMPTY_FIELDS,
    name: 'Sita',
    phone: '100',
    ...fields,
  });
  return (result.error?.issues ?? []).map(({ path, message }) => `${String(path[0])}: ${message}`);
}

test.each<[string, Partial<ContactFields>]>([
  ['a name of 60 characters', { name: 'a'.repeat(60) }],
  ['a name of 60 emoji', { name: '🙂'.repeat(60) }],
  ['a relation of 30 characters', { relation: 'a'.repeat(30) }],
  ['a note of 200 characters', { note: 'a'.repeat(200) }],
  ['a phone of 20 digits after a plus', { phone: `+${'0'.repeat(20)}` }],
  ['an alternate phone of spaces', { altPhone: '  ' }],
])('%s is valid', (_name, fields) => {
  expect(getErrors(fields)).toEqual([]);
});

test.each<[Partial<ContactFields>, string]>([
  [{ name: '  ' }, 'name: nameRequired'],
  [{ name: '\u200e' }, 'name: nameRequired'],
  [{ name: 'a'.repeat(61) }, 'name: tooLong'],
  [{ relation: 'a'.repeat(31) }, 'relation: tooLong'],
  [{ note: 'a'.repeat(201) }, 'note: tooLong'],
  [{ phone: '' }, 'phone: phoneRequired'],
  [{ phone: 'abc' }, 'phone: phoneInvalid'],
  [{ phone: '10' }, 'phone: phoneInvalid'],
  [{ phone: '0'.repeat(21) }, 'phone: phoneInvalid'],
  [{ phone: '980+0000000' }, 'phone: phoneInvalid'],
  [{ phone: '9800000000/9800000000' }, 'phone: phoneInvalid'],
  [{ altPhone: 'abc' }, 'altPhone: phoneInvalid'],
])('%j fails with "%s"', (fields, expected) => {
  expect(getErrors(fields)).toEqual([expected]);
});

test.each([
  ['aama', 'A'],
  ['Sita Rai', 'SR'],
  ['Sita (invented)', 'S'],
  ['दिदी', 'दि'],
  ['श्रीमती राई', 'श्री'],
  ['👨‍👩‍👧 Home', '👨‍👩‍👧'],
  ['🇳🇵', '🇳🇵'],
  [' \u200eBuwa', 'B'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
