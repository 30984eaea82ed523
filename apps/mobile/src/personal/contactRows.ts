import type { SqlExecutor } from '../storage/database';
import { MAX_CONTACT_COUNT, type PersonalContact } from './personalContact';

export function selectContacts(database: SqlExecutor): Promise<PersonalContact[]> {
  return database.getAll(
    `SELECT id, name, relation, phone, alt_phone AS altPhone, note, photo_file_name AS photoFileName
     FROM personal_contacts ORDER BY sort_order`,
  );
}

/** Adds `contact` at the end, or updates the one with its id in place. */
export async function upsertContact(
  database: SqlExecutor,
  contact: PersonalContact,
): Promise<void> {
  const { id, name, relation, phone, altPhone, note, photoFileName } = contact;
  const [{ otherCount }] = await database.getAll<{ otherCount: number }>(
    'SELECT count(*) AS otherCount FROM personal_contacts WHERE id <> ?',
    [id],
  );
  if (otherCount >= MAX_CONTACT_COUNT) {
    throw new Error(`personal.db already holds the maximum of ${MAX_CONTACT_COUNT} contacts`);
  }
  const now = new Date().toISOString();
  await database.run(
    `INSERT INTO personal_contacts
       (id, name, relation, phone, alt_phone, note, photo_file_name, sort_order, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, (SELECT coalesce(max(sort_order), 0) + 1 FROM personal_contacts), ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, relation = excluded.relation, phone = excluded.phone,
       alt_phone = excluded.alt_phone, note = excluded.note,
       photo_file_name = excluded.photo_file_name, updated_at = excluded.updated_at`,
    [id, name, relation, phone, altPhone, note, photoFileName, now, now],
  );
}

export function deleteContactRow(database: SqlExecutor, contactId: string): Promise<void> {
  return database.run('DELETE FROM personal_contacts WHERE id = ?', [contactId]);
}

/** Swaps a contact with its neighbour: the one before it if `offset` is -1, after it if 1. */
export async function swapWithNeighbor(
  database: SqlExecutor,
  contactId: string,
  offset: -1 | 1,
): Promise<void> {
  const ids = (await selectContacts(database)).map(({ id }) => id);
  const index = ids.indexOf(contactId);
  const neighborId = ids[index + offset];
  if (index === -1 || neighborId === undefined) return;
  ids[index] = neighborId;
  ids[index + offset] = contactId;
  await database.run(
    'UPDATE personal_contacts SET sort_order = (SELECT key FROM json_each(?) WHERE value = personal_contacts.id)',
    [JSON.stringify(ids)],
  );
}
