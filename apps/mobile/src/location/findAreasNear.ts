import type { Area } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { getGridGeometry, listBoundaryRuns, OUTSIDE_NEPAL_AREA_ID } from './boundaryGrid';
import type { Coordinates } from './types';

const METERS_PER_DEGREE = 111_195;
const DISTRICT_ID_LENGTH = 3;

/**
 * Lists the areas that have a cell within `radiusMeters` of the point, nearest first, so the point's
 * own cell leads. A protected area has no `palikaId`, and land outside Nepal is the empty area. The
 * ids are the grid's: a sync may have removed their rows since.
 */
export async function findAreasNear(
  database: SqlExecutor,
  { latitude, longitude }: Coordinates,
  radiusMeters: number,
): Promise<Area[]> {
  const { west, south, cellSize } = await getGridGeometry(database);
  const row = (latitude - south) / cellSize;
  const column = (longitude - west) / cellSize;
  const cellHeightMeters = cellSize * METERS_PER_DEGREE;
  const cellWidthMeters = cellHeightMeters * Math.cos((latitude * Math.PI) / 180);

  const runs = await listBoundaryRuns(database, {
    firstRow: Math.floor(row - radiusMeters / cellHeightMeters),
    lastRow: Math.floor(row + radiusMeters / cellHeightMeters),
    firstColumn: Math.floor(column - radiusMeters / cellWidthMeters),
    lastColumn: Math.floor(column + radiusMeters / cellWidthMeters),
  });

  const distanceByAreaId = new Map<number, number>();
  for (const { rowIndex, startColumn, endColumn, areaId } of runs) {
    const distanceMeters = Math.hypot(
      getDistanceToRange(row, rowIndex, rowIndex + 1) * cellHeightMeters,
      getDistanceToRange(column, startColumn, endColumn) * cellWidthMeters,
    );
    if (distanceMeters <= (distanceByAreaId.get(areaId) ?? radiusMeters)) {
      distanceByAreaId.set(areaId, distanceMeters);
    }
  }
  return [...distanceByAreaId]
    .sort(([, firstDistance], [, secondDistance]) => firstDistance - secondDistance)
    .map(([areaId]) => parseAreaId(areaId));
}

/** `end` is exclusive, so a value on the edge between two ranges has distance 0 to only one. */
function getDistanceToRange(value: number, start: number, end: number): number {
  return value < end ? Math.max(start - value, 0) : value - end + Number.EPSILON;
}

/** An id is a national statistics code, which starts with the codes of the levels above it. */
function parseAreaId(areaId: number): Area {
  if (areaId === OUTSIDE_NEPAL_AREA_ID) return {};
  const code = String(areaId);
  return {
    provinceId: code[0],
    districtId: code.slice(0, DISTRICT_ID_LENGTH),
    palikaId: code.length > DISTRICT_ID_LENGTH ? code : undefined,
  };
}
