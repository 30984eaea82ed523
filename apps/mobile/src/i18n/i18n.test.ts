import { DOCUMENTS } from '../legal/documents';
import { DOCUMENT_IDS, type TextDocument } from '../legal/types';
import { createI18n } from './createI18n';
import { en } from './en';
import { formatDate } from './format';
import { ne } from './ne';

function listMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    listMessages(messages).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]),
  );
}

function getOutline({ sections }: TextDocument) {
  return sections.map(({ paragraphs, bullets, statuses }) => [
    paragraphs?.length,
    bullets?.length,
    statuses?.length,
  ]);
}

test('Nepali has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(ne)).toStrictEqual(getPlaceholdersByKey(en));
});

test('every Nepali message is in Devanagari', () => {
  expect(listMessages(ne).filter(([, text]) => !/\p{Script=Devanagari}/u.test(text))).toEqual([]);
});

test.each(DOCUMENT_IDS)('the %s document has the same outline in both languages', (documentId) => {
  expect(getOutline(DOCUMENTS[documentId].ne)).toEqual(getOutline(DOCUMENTS[documentId].en));
});

test('a count has Nepali digits in Nepali', () => {
  expect(createI18n('ne').t('common.contactCount', { count: 4550 })).toBe('४,५५० सम्पर्क');
});

test("a user's text is never read as a placeholder or a key", () => {
  const name = '{{name}} $t(common.back) & <b>';
  expect(createI18n('en').t('personal.edit', { name })).toBe(`Edit ${name}`);
});

test('a Nepali date is in Bikram Sambat', () => {
  expect(formatDate(new Date(2026, 3, 14), 'ne')).toBe('१ बैशाख २०८३');
});

test('a date outside the Bikram Sambat table is Gregorian', () => {
  expect(formatDate(new Date(2090, 0, 1), 'ne')).toBe('1 Jan 2090');
});
