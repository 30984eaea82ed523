import { toLatinDigits } from './digits';

export type Callee = { name: string; phone: string };

export type PhoneKind = 'landline' | 'mobile' | 'shortCode' | 'tollFree';

/** Removes spaces and hyphens and adds nothing, so a short code such as 100 is dialled as it is. */
export function toDialString(phone: string): string {
  return phone.replace(/[\s-]/g, '');
}

/** "100" becomes "1 0 0", which a screen reader speaks digit by digit. */
export function spellDigits(phone: string): string {
  return [...toDialString(phone)].join(' ');
}

/** Classifies a directory number, which is always in one of the forms of docs/data.md. */
export function getPhoneKind(phone: string): PhoneKind {
  if (phone.startsWith('0')) return 'landline';
  if (phone.startsWith('9')) return 'mobile';
  return phone.length <= 4 ? 'shortCode' : 'tollFree';
}

/**
 * Removes the formatting from a number as typed or pasted: spaces, dashes, dots, brackets, invisible
 * direction marks, and the "(0)" that is not dialled after a country code. Anything else stays, so
 * that validation rejects it.
 */
export function normalizeTypedPhone(text: string): string {
  return toLatinDigits(text.normalize('NFKC'))
    .replace(/[\s\p{Cf}\p{Pd}−.]/gu, '')
    .replace(/^(\+\d{1,3})\(0\)/, '$1')
    .replace(/[()[\]]/g, '');
}
