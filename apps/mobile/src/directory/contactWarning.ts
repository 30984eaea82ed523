import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { ContactDetail } from './types';

export type ContactWarning = 'outdated' | 'unverified' | 'stale';

const MAX_CHECK_AGE_DAYS = 365;

export function getContactWarning(
  contact: Pick<ContactDetail, 'verificationStatus' | 'lastCheckedAt'>,
  now: Date,
): ContactWarning | null {
  if (contact.verificationStatus !== 'verified') return contact.verificationStatus;
  const ageDays = differenceInCalendarDays(now, parseISO(contact.lastCheckedAt));
  return ageDays > MAX_CHECK_AGE_DAYS ? 'stale' : null;
}
