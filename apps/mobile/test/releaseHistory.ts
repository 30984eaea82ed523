import { isDeepStrictEqual } from 'node:util';

import type { DatasetChanges, DatasetMeta, TableName } from '../src/sync/apiTypes';

export const TABLE_NAMES = [
  'provinces',
  'districts',
  'palikas',
  'categories',
  'sources',
  'contacts',
] as const;

type Row = DatasetChanges[TableName][number];
type StampedRow = { row: Row; updatedAt: string };

export type ReleaseHistory = {
  /** Records a whole dataset: stamps its changed rows and marks the missing ones deleted. */
  publish(dataset: DatasetChanges): void;
  getLatestMeta(): DatasetMeta | undefined;
  getChanges(since?: string): DatasetChanges;
};

/** What the real server keeps in PostgreSQL: every release, and the last state of every row. */
export function createReleaseHistory(): ReleaseHistory {
  const releases: DatasetMeta[] = [];
  const tables = TABLE_NAMES.map((name) => ({ name, rowsById: new Map<string, StampedRow>() }));

  return {
    publish(dataset) {
      const { version, publishedAt } = dataset.meta;
      const latestVersion = releases.at(-1)?.version ?? 0;
      if (version === latestVersion) return;
      if (version < latestVersion) {
        throw new Error(`version ${version} is older than the published ${latestVersion}`);
      }
      for (const { name, rowsById } of tables) stampRows(rowsById, dataset[name], publishedAt);
      releases.push(dataset.meta);
    },
    getLatestMeta: () => releases.at(-1),
    getChanges(since) {
      const base = releases.findLast(
        (release) => since !== undefined && Date.parse(release.publishedAt) <= Date.parse(since),
      );
      const isIncluded = ({ row, updatedAt }: StampedRow): boolean =>
        base ? Date.parse(updatedAt) > Date.parse(base.publishedAt) : !row.deleted;
      const tableEntries = tables.map(({ name, rowsById }) => [
        name,
        [...rowsById.values()]
          .filter(isIncluded)
          .map(({ row, updatedAt }) => ({ ...row, updatedAt })),
      ]);
      return {
        ...Object.fromEntries(tableEntries),
        meta: releases.at(-1),
        baseVersion: base?.version ?? 0,
      };
    },
  };
}

function stampRows(rowsById: Map<string, StampedRow>, rows: Row[], updatedAt: string): void {
  const publishedIds = new Set(rows.map((row) => row.id));
  const deletedRows = [...rowsById.values()]
    .filter(({ row }) => !publishedIds.has(row.id))
    .map(({ row }) => ({ ...row, deleted: true }));
  for (const row of [...rows, ...deletedRows]) {
    if (!isDeepStrictEqual(rowsById.get(row.id)?.row, row))
      rowsById.set(row.id, { row, updatedAt });
  }
}
