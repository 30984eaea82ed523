import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { BilingualName } from '../directory/types';
import { formatDate, formatNumber } from '../i18n/format';
import type { Language } from '../i18n/languages';

type Locale = {
  t: TFunction;
  language: Language;
  getName: (entity: BilingualName) => string;
  /** The name in the other language, if the entity has both. */
  getOtherName: (entity: BilingualName) => string | undefined;
  /** The names that are present, joined by commas. */
  joinNames: (...entities: (BilingualName | null | undefined)[]) => string;
  /** A copy of `items` in the alphabetical order of the names that the user sees. */
  sortByName: <Item>(items: Item[], getEntity: (item: Item) => BilingualName) => Item[];
  formatNumber: (value: number) => string;
  formatDate: (date: Date) => string;
};

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const getName: Locale['getName'] = ({ name, nameNe }) =>
    language === 'ne' ? (nameNe ?? name) : name;
  return {
    t,
    language,
    getName,
    getOtherName: ({ name, nameNe }) => {
      if (!nameNe) return undefined;
      return language === 'ne' ? name : nameNe;
    },
    joinNames: (...entities) =>
      entities.flatMap((entity) => (entity ? getName(entity) : [])).join(', '),
    // Devanagari's code points are in alphabetical order, and `localeCompare` is slow on Hermes.
    sortByName: (items, getEntity) =>
      [...items].sort((first, second) =>
        getName(getEntity(first)) < getName(getEntity(second)) ? -1 : 1,
      ),
    formatNumber: (value) => formatNumber(value, language),
    formatDate: (date) => formatDate(date, language),
  };
}
