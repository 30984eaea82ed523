import path from 'node:path';
import * as fc from 'fast-check';

import { createDirectoryFile, readBoundaryGrid } from '../../scripts/directoryFile';
import { createDataset } from '../../test/datasetFixture';
import { openBundledDirectory } from '../../test/directoryDatabase';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import type { Database } from '../storage/database';
import { findAreasNear } from './findAreasNear';

const POKHARA = { provinceId: '4', districtId: '405', palikaId: '40504' };
const ANNAPURNA = { provinceId: '4', districtId: '405', palikaId: '40503' };
const PROTECTED_AREA = { provinceId: '4', districtId: '405' };
const OUTSIDE_NEPAL = {};

describe('on a grid of one-degree cells at the equator, each 111 km wide', () => {
  let database: Database;

  beforeAll(async () => {
    const rows = [
      [1, 40504, 3, 0],
      [1, 405, 2, 40503, 3, 0],
    ];
    const filePath = path.join(createTemporaryDirectory(), 'directory.db');
    const grid = { west: 0, south: 0, cellSize: 1, rows };
    database = await createDirectoryFile(filePath, createDataset(), grid);
  });

  test.each([
    ['inside a run', 0.5, 2.5, POKHARA],
    ['on the first edge of a run', 0.5, 1, POKHARA],
    ['on the last edge of a run', 0.5, 3, OUTSIDE_NEPAL],
    ['in a protected area', 1.5, 1.5, PROTECTED_AREA],
    ['before the first run', 0.5, 0.5, OUTSIDE_NEPAL],
    ['west of the grid', 0.5, -10, OUTSIDE_NEPAL],
    ['south of the grid', -10, 1.5, OUTSIDE_NEPAL],
    ['north of the grid', 10, 1.5, OUTSIDE_NEPAL],
  ])('finds the area of a point %s', async (_description, latitude, longitude, expectedArea) => {
    expect(await findAreasNear(database, { latitude, longitude }, 0)).toEqual([expectedArea]);
  });

  test('lists the nearest area first', async () => {
    const areas = await findAreasNear(database, { latitude: 1.1, longitude: 2.2 }, 30_000);

    expect(areas).toEqual([ANNAPURNA, POKHARA, PROTECTED_AREA]);
  });

  test('lists the cell of a point on an edge before its neighbour', async () => {
    const areas = await findAreasNear(database, { latitude: 1, longitude: 2.5 }, 1);

    expect(areas).toEqual([ANNAPURNA, POKHARA]);
  });

  test('leaves out a cell in the corner of the square around the circle', async () => {
    const areas = await findAreasNear(database, { latitude: 0.8, longitude: 2.2 }, 25_000);

    expect(areas).toEqual([POKHARA, ANNAPURNA]);
  });
});

test('the bundled grid agrees with boundaries.json on any point', async () => {
  const database = openBundledDirectory();
  const { west, south, cellSize, rows } = readBoundaryGrid();
  const cellArbitrary = fc.noBias(fc.tuple(fc.nat(rows.length - 1), fc.nat(4200)));

  const property = fc.asyncProperty(cellArbitrary, async ([row, column]) => {
    const runIndex = rows[row].findLastIndex((start, index) => index % 2 === 0 && start <= column);
    const expectedAreaId = runIndex < 0 ? 0 : rows[row][runIndex + 1];
    const latitude = south + (row + 0.5) * cellSize;
    const longitude = west + (column + 0.5) * cellSize;

    const [area] = await findAreasNear(database, { latitude, longitude }, 500);

    expect(Number(area.palikaId ?? area.districtId ?? 0)).toBe(expectedAreaId);
  });

  await fc.assert(property, { seed: 20270101, numRuns: 1000 });
});
