import { listContacts } from '../src/directory/contacts';
import type { ContactFilter } from '../src/directory/types';
import { searchContacts } from '../src/search/searchContacts';
import { openBundledDirectory } from './directoryDatabase';

const ALL_ROWS = { limit: 5000, offset: 0 };

/** The real data, open for the whole of the test file that imports it. */
export const database = openBundledDirectory();

afterAll(() => database.close());

export function search(text: string, filter: ContactFilter = {}, page = ALL_ROWS) {
  return searchContacts(database, { text, filter, page });
}

export async function findFirstName(text: string) {
  return (await search(text)).contacts[0]?.name;
}

export async function findIds(text: string, filter: ContactFilter = {}) {
  return (await search(text, filter)).contacts.map(({ id }) => id).sort();
}

export async function listIds(filter: ContactFilter) {
  return (await listContacts(database, filter, ALL_ROWS)).map(({ id }) => id).sort();
}
