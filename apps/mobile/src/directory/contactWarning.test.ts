import { getContactWarning } from './contactWarning';

const NOW = new Date(2027, 0, 10, 23, 59);

test.each([
  ['verified', '2026-01-10', null],
  ['verified', '2026-01-09', 'stale'],
  ['unverified', '2027-01-10', 'unverified'],
  ['outdated', '2027-01-10', 'outdated'],
] as const)(
  'a %s contact checked on %s has the warning %s',
  (verificationStatus, lastCheckedAt, expected) => {
    expect(getContactWarning({ verificationStatus, lastCheckedAt }, NOW)).toBe(expected);
  },
);
