import type { SqlExecutor } from '../storage/database';
import type { Source, WithContactCount } from './types';

type SourceRow = Omit<WithContactCount<Source>, 'isOfficialIndex'> & { isOfficialIndex: number };

/** Lists every source: official indexes first, then by number of contacts. */
export async function listSources(database: SqlExecutor): Promise<WithContactCount<Source>[]> {
  const rows = await database.getAll<SourceRow>(
    `SELECT id, name, type, url, copy_url AS copyUrl, license, is_official_index AS isOfficialIndex,
            coalesce(counts.contactCount, 0) AS contactCount
     FROM sources
     LEFT JOIN (SELECT source_id, count(*) AS contactCount FROM contacts GROUP BY source_id) AS counts
       ON counts.source_id = sources.id
     ORDER BY is_official_index DESC, contactCount DESC, name`,
  );
  return rows.map((row) => ({ ...row, isOfficialIndex: row.isOfficialIndex === 1 }));
}
