import { indexContacts, reindexContactsOfLabels, unindexContacts } from '../search/indexContacts';
import { indexLabels, LABEL_KINDS, LABEL_TABLES } from '../search/indexLabels';
import type { Database, SqlExecutor } from '../storage/database';
import type { DatasetChanges, DatasetMeta, TableName } from '../sync/apiTypes';

/** The API fields that each table stores, each in the column of the same name in snake case. */
const TABLE_FIELDS: { [Table in TableName]: (keyof DatasetChanges[Table][number])[] } = {
  provinces: ['id', 'name', 'nameNe', 'aliases'],
  districts: ['id', 'provinceId', 'name', 'nameNe', 'aliases'],
  palikas: ['id', 'districtId', 'name', 'nameNe', 'type', 'wardCount', 'aliases', 'localities'],
  categories: ['id', 'name', 'nameNe', 'icon', 'sortOrder', 'aliases'],
  sources: ['id', 'name', 'type', 'url', 'isOfficialIndex', 'copyUrl', 'license'],
  contacts: [
    'id',
    'name',
    'nameNe',
    'categoryId',
    'provinceId',
    'districtId',
    'palikaId',
    'wardNo',
    'phones',
    'email',
    'website',
    'address',
    'sourceId',
    'verificationStatus',
    'lastCheckedAt',
    'isNational',
    'priority',
  ],
};

/** Contacts come last, so that they are indexed with the new names of their labels. */
const TABLE_NAMES = Object.keys(TABLE_FIELDS) as TableName[];

const SEARCH_TABLE_NAMES = ['search_names', 'search_labels', 'search_phrases', 'search_words'];

const FTS_COMMAND = 'INSERT INTO search_index (search_index) VALUES (?)';

/** Records are written in batches, between which the JavaScript thread is free to draw. */
const BATCH_SIZE = 100;

type TableRecord = DatasetChanges[TableName][number];

/** The stored rows do not add up to the release, so only the whole dataset can repair them. */
export class ContactCountMismatchError extends Error {
  constructor(actualCount: number, expectedCount: number) {
    super(
      `contact count is ${actualCount} after the changes; meta.contactCount is ${expectedCount}`,
    );
  }
}

/**
 * Applies `changes` in one transaction; `baseVersion` 0 replaces every row. Rejects, with the old
 * rows intact, on a wrong contact count, a broken reference or no national number.
 */
export async function applyChanges(database: Database, changes: DatasetChanges): Promise<void> {
  await database.withTransaction(async (transaction) => {
    const isReplacement = changes.baseVersion === 0;
    if (isReplacement) await deleteAllRows(transaction);
    for (const table of TABLE_NAMES) {
      const records: TableRecord[] = changes[table];
      for (let start = 0; start < records.length; start += BATCH_SIZE) {
        await applyBatch(transaction, table, records.slice(start, start + BATCH_SIZE));
      }
    }
    // Every batch adds an FTS5 segment, and a query reads each of them.
    if (isReplacement) await transaction.run(FTS_COMMAND, ['optimize']);
    await checkConsistency(transaction, changes.meta);
    await transaction.run('INSERT OR REPLACE INTO dataset_meta VALUES (1, ?, ?, ?)', [
      changes.meta.version,
      changes.meta.publishedAt,
      changes.meta.contactCount,
    ]);
  });
}

async function deleteAllRows(transaction: SqlExecutor): Promise<void> {
  for (const table of [...TABLE_NAMES, ...SEARCH_TABLE_NAMES]) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
  await transaction.run(FTS_COMMAND, ['delete-all']);
}

/** Writes `records` and brings the search index up to date with them. */
async function applyBatch(
  transaction: SqlExecutor,
  table: TableName,
  records: TableRecord[],
): Promise<void> {
  const ids = records.map((record) => record.id);
  if (table === 'contacts') await unindexContacts(transaction, ids);
  await writeRecords(transaction, table, records);
  if (table === 'contacts') await indexContacts(transaction, ids);
  const labelKind = LABEL_KINDS.find((kind) => LABEL_TABLES[kind] === table);
  if (labelKind) {
    await indexLabels(transaction, labelKind, ids);
    await reindexContactsOfLabels(transaction, labelKind, ids);
  }
}

async function writeRecords(
  transaction: SqlExecutor,
  table: TableName,
  records: TableRecord[],
): Promise<void> {
  const fields: string[] = TABLE_FIELDS[table];
  const columns = fields.map((field) => field.replace(/[A-Z]/g, '_$&').toLowerCase());
  const values = fields.map((field) => `value ->> '${field}'`);
  // One JSON parameter keeps the loop over rows inside SQLite.
  const recordsJson = JSON.stringify(records);
  await transaction.run(
    `DELETE FROM ${table} WHERE id IN (SELECT value ->> 'id' FROM json_each(?))`,
    [recordsJson],
  );
  await transaction.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?) WHERE NOT value ->> 'deleted'`,
    [recordsJson],
  );
}

async function checkConsistency(transaction: SqlExecutor, meta: DatasetMeta): Promise<void> {
  const [counts] = await transaction.getAll<{ contactCount: number; nationalCount: number }>(
    `SELECT (SELECT count(*) FROM contacts) AS contactCount,
            (SELECT count(*) FROM contacts WHERE is_national AND phones <> '[]') AS nationalCount`,
  );
  if (counts.contactCount !== meta.contactCount) {
    throw new ContactCountMismatchError(counts.contactCount, meta.contactCount);
  }
  if (counts.nationalCount === 0) {
    throw new Error(`version ${meta.version} leaves no national contact with a phone`);
  }
  // Foreign keys are off on the transaction's connection, so they are checked once, here.
  const [violation] = await transaction.getAll<{ table: string; parent: string }>(
    'PRAGMA foreign_key_check',
  );
  if (violation) {
    throw new Error(`a row of ${violation.table} refers to a missing row of ${violation.parent}`);
  }
}
