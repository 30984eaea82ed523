import type { SqlExecutor } from '../src/storage/database';
import { TABLE_NAMES } from './releaseHistory';

/** Every stored dataset row, without `row_id`, which depends on the order of the writes. */
export async function readDirectoryRows(database: SqlExecutor) {
  const rowsByTable: Record<string, object[]> = {};
  for (const table of ['dataset_meta', ...TABLE_NAMES]) {
    const rows = await database.getAll<{ row_id?: number }>(`SELECT * FROM ${table} ORDER BY id`);
    rowsByTable[table] = rows.map(({ row_id: _rowId, ...columns }) => columns);
  }
  return rowsByTable;
}
