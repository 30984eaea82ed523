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
    formatNumber: (value) => formatNumber(value, language),
    formatDate: (date) => formatDate(date, language),
  };
}
