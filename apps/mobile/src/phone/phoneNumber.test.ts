import { getPhoneKind, normalizeTypedPhone, spellDigits, toDialString } from './phoneNumber';

test.each([
  ['100', '100'],
  ['1098', '1098'],
  ['01-000 0000', '010000000'],
  ['+977 980-0000000', '+9779800000000'],
])('%s is dialled as %s', (phone, expected) => {
  expect(toDialString(phone)).toBe(expected);
});

test('a number is spelled digit by digit', () => {
  expect(spellDigits('100')).toBe('1 0 0');
});

test.each([
  ['01-0000000', 'landline'],
  ['9800000000', 'mobile'],
  ['1098', 'shortCode'],
  ['16600000000', 'tollFree'],
])('%s is a %s number', (phone, expected) => {
  expect(getPhoneKind(phone)).toBe(expected);
});

test.each([
  ['spaces and a hyphen', ' +977 980-0000000 ', '+9779800000000'],
  ['brackets', '(+977) (01) 0000000', '+977010000000'],
  ['a bracketed trunk prefix', '+977 (0) 1 0000000', '+97710000000'],
  ['Nepali digits', '९८००००००००', '9800000000'],
  ['direction marks', '\u202a\u200e980\u200b0000000\u202c', '9800000000'],
  ['a non-breaking space and dashes', '980\u00a0000\u201100\u201300', '9800000000'],
  ['dots', '980.000.0000', '9800000000'],
  ['full-width characters', '＋９７７１', '+9771'],
])('a number typed with %s loses only its formatting', (_name, text, expected) => {
  expect(normalizeTypedPhone(text)).toBe(expected);
});
