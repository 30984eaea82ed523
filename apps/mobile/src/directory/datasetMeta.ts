import type { SqlExecutor } from '../storage/database';
import type { DatasetMeta } from '../sync/apiTypes';

export async function getDatasetMeta(database: SqlExecutor): Promise<DatasetMeta> {
  const [meta] = await database.getAll<DatasetMeta>(
    'SELECT version, published_at AS publishedAt, contact_count AS contactCount FROM dataset_meta',
  );
  if (!meta) throw new Error('dataset_meta has no row');
  return meta;
}
