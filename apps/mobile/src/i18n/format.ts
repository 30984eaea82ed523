import { format } from 'date-fns/format';
import NepaliDate from 'nepali-date-converter';

import { toNepaliDigits } from '../phone/digits';
import type { Language } from './languages';

/** The Gregorian years that nepali-date-converter's calendar table covers in full. */
const BIKRAM_SAMBAT_YEARS = { first: 1944, last: 2033 };

function localizeDigits(text: string, language: Language): string {
  return language === 'ne' ? toNepaliDigits(text) : text;
}

const NUMBER_FORMAT = new Intl.NumberFormat('en');

export function formatNumber(value: number, language: Language): string {
  return localizeDigits(NUMBER_FORMAT.format(value), language);
}

export function formatTime(date: Date, language: Language): string {
  return localizeDigits(format(date, 'HH:mm'), language);
}

export function formatDate(date: Date, language: Language): string {
  const year = date.getFullYear();
  if (language === 'ne' && year >= BIKRAM_SAMBAT_YEARS.first && year <= BIKRAM_SAMBAT_YEARS.last) {
    return new NepaliDate(date).format('D MMMM YYYY', 'np');
  }
  return format(date, 'd MMM yyyy');
}
