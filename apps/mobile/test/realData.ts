import { readSnapshot } from '../scripts/directoryFile';
import type { ContactRecord, DatasetChanges, TableName } from '../src/sync/apiTypes';

export const REAL_DATASET = readSnapshot();

export function findRecord<Table extends TableName>(
  table: Table,
  id: string,
): DatasetChanges[Table][number] {
  const record = REAL_DATASET[table].find((candidate) => candidate.id === id);
  if (!record) throw new Error(`${table} has no row with id ${id}`);
  return record;
}

/** The first real contact that `matches`, among those whose name no other contact contains. */
export function findContact(matches: (contact: ContactRecord) => unknown) {
  const { contacts } = REAL_DATASET;
  const contact = contacts.find(
    (candidate) =>
      matches(candidate) &&
      contacts.every((other) => other === candidate || !other.name.includes(candidate.name)),
  );
  if (!contact) throw new Error(`no contact matches ${matches.toString()}`);
  return contact;
}

export function countRealContacts(fields: Partial<ContactRecord>) {
  return REAL_DATASET.contacts.filter((contact) =>
    Object.entries(fields).every(([key, value]) => contact[key as keyof ContactRecord] === value),
  ).length;
}

/** The release after the bundled one, with `contacts` in place of the real ones. */
export function createNextRelease(contacts: ContactRecord[]): DatasetChanges {
  const { version, publishedAt } = REAL_DATASET.meta;
  const nextPublishedAt = new Date(Date.parse(publishedAt) + 60_000)
    .toISOString()
    .replace('.000', '');
  return {
    ...REAL_DATASET,
    contacts,
    meta: { version: version + 1, publishedAt: nextPublishedAt, contactCount: contacts.length },
  };
}
