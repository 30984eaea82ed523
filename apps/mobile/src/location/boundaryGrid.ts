import type { SqlExecutor } from '../storage/database';

/** The south-west corner of the grid and the side of a cell, in degrees. */
export type GridGeometry = { west: number; south: number; cellSize: number };

/**
 * The contents of `data/boundaries.json`. Each row is `[startColumn, areaId, startColumn, ...]`.
 * An `areaId` of five digits is a palika, of three digits a protected area of that district, and 0
 * is outside Nepal.
 */
export type BoundaryGrid = GridGeometry & { rows: number[][] };

/** Cells of one area in one row, from `startColumn` up to but not including `endColumn`. */
export type BoundaryRun = {
  rowIndex: number;
  startColumn: number;
  endColumn: number;
  areaId: number;
};

export const OUTSIDE_NEPAL_AREA_ID = 0;

/** The tables have no foreign keys, because sync replaces the area tables and never these. */
export const BOUNDARY_SCHEMA = `
CREATE TABLE boundary_grid (west REAL NOT NULL, south REAL NOT NULL, cell_size REAL NOT NULL);
CREATE TABLE boundary_rows (row_index INTEGER PRIMARY KEY, runs TEXT NOT NULL);
`;

export async function insertBoundaryGrid(database: SqlExecutor, grid: BoundaryGrid): Promise<void> {
  await database.run('INSERT INTO boundary_grid VALUES (?, ?, ?)', [
    grid.west,
    grid.south,
    grid.cellSize,
  ]);
  await database.run('INSERT INTO boundary_rows SELECT key, value FROM json_each(?)', [
    JSON.stringify(grid.rows),
  ]);
}

export async function getGridGeometry(database: SqlExecutor): Promise<GridGeometry> {
  const [geometry] = await database.getAll<GridGeometry>(
    'SELECT west, south, cell_size AS cellSize FROM boundary_grid',
  );
  if (!geometry) throw new Error('boundary_grid has no row');
  return geometry;
}

/**
 * Lists the runs of the rows from `firstRow` to `lastRow` that overlap the columns from
 * `firstColumn` to `lastColumn`. Cells beyond the grid's last run, and rows beyond the grid, are in
 * a run of `OUTSIDE_NEPAL_AREA_ID`.
 */
export async function listBoundaryRuns(
  database: SqlExecutor,
  window: { firstRow: number; lastRow: number; firstColumn: number; lastColumn: number },
): Promise<BoundaryRun[]> {
  const storedRows = await database.getAll<{ rowIndex: number; runs: string }>(
    'SELECT row_index AS rowIndex, runs FROM boundary_rows WHERE row_index BETWEEN ? AND ?',
    [window.firstRow, window.lastRow],
  );
  const runsJsonByRow = new Map(storedRows.map(({ rowIndex, runs }) => [rowIndex, runs]));

  const runs: BoundaryRun[] = [];
  for (let rowIndex = window.firstRow; rowIndex <= window.lastRow; rowIndex++) {
    const storedValues = JSON.parse(runsJsonByRow.get(rowIndex) ?? '[]') as number[];
    const values = [-Infinity, OUTSIDE_NEPAL_AREA_ID].concat(storedValues, Infinity);
    for (let index = 0; values[index] <= window.lastColumn; index += 2) {
      const endColumn = values[index + 2];
      if (endColumn <= window.firstColumn) continue;
      runs.push({ rowIndex, startColumn: values[index], endColumn, areaId: values[index + 1] });
    }
  }
  return runs;
}
