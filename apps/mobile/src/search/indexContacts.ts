import type { SqlExecutor } from '../storage/database';
import type { LabelKind } from './indexLabels';
import { buildNameTermList, listSpellings } from './terms';
import { updateVocabulary } from './vocabulary';

type NameRow = { rowId: number; name: string; nameNe: string | null };

const ROW_IDS = 'SELECT row_id FROM contacts WHERE id IN (SELECT value FROM json_each(?))';

/** Removes the contacts `ids` from the index. Their `contacts` rows must still exist. */
export async function unindexContacts(transaction: SqlExecutor, ids: string[]): Promise<void> {
  const idsJson = JSON.stringify(ids);
  await transaction.run(`DELETE FROM search_index WHERE rowid IN (${ROW_IDS})`, [idsJson]);
  const removedRows = await transaction.getAll<{ terms: string }>(
    `DELETE FROM search_names WHERE row_id IN (${ROW_IDS}) RETURNING name_terms AS terms`,
    [idsJson],
  );
  await updateVocabulary(
    transaction,
    [],
    removedRows.flatMap((row) => listSpellings(row.terms)),
  );
}

/** Adds the contacts `ids`, which must not be in the index, with their labels' current terms. */
export async function indexContacts(transaction: SqlExecutor, ids: string[]): Promise<void> {
  const idsJson = JSON.stringify(ids);
  const contacts = await transaction.getAll<NameRow>(
    `SELECT row_id AS rowId, name, name_ne AS nameNe FROM contacts WHERE row_id IN (${ROW_IDS})`,
    [idsJson],
  );
  const rows = contacts.map(({ rowId, name, nameNe }) => ({
    rowId,
    terms: buildNameTermList(nameNe ? [name, nameNe] : [name]),
  }));
  await transaction.run(
    `INSERT INTO search_names SELECT value ->> 'rowId', value ->> 'terms' FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  await updateVocabulary(
    transaction,
    rows.flatMap((row) => listSpellings(row.terms)),
    [],
  );
  await writeDocuments(transaction, `contacts.row_id IN (${ROW_IDS})`, idsJson);
}

/** Rewrites the documents of the contacts that refer to the labels `ids`, inside SQLite. */
export async function reindexContactsOfLabels(
  transaction: SqlExecutor,
  kind: LabelKind,
  ids: string[],
): Promise<void> {
  const condition = `contacts.${kind}_id IN (SELECT value FROM json_each(?))`;
  await writeDocuments(transaction, condition, JSON.stringify(ids));
}

async function writeDocuments(
  transaction: SqlExecutor,
  condition: string,
  idsJson: string,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO search_index (rowid, name, label, alias)
     SELECT contacts.row_id, search_names.name_terms,
            concat(category.name_terms, district.name_terms, palika.name_terms, contacts.ward_no),
            concat(category.alias_terms, province.name_terms, province.alias_terms,
                   district.alias_terms, palika.alias_terms, palika.locality_terms)
     FROM contacts JOIN search_names USING (row_id)
     LEFT JOIN search_labels category ON (category.kind, category.id) = ('category', category_id)
     LEFT JOIN search_labels province ON (province.kind, province.id) = ('province', province_id)
     LEFT JOIN search_labels district ON (district.kind, district.id) = ('district', district_id)
     LEFT JOIN search_labels palika ON (palika.kind, palika.id) = ('palika', palika_id)
     WHERE ${condition} ORDER BY contacts.row_id`,
    [idsJson],
  );
}
