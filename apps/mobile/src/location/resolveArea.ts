import { withTimeout } from '../async/withTimeout';
import { getAreaPath, toArea } from '../directory/areas';
import type { Area, AreaPath, PalikaType } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { getNetworkState } from '../sync/getNetworkState';
import type { Network } from '../sync/network';
import { findAreasNear } from './findAreasNear';
import { matchAreaNames } from './matchAreaNames';
import type { GeocodedNames, Geocoder, Position } from './types';

/** Why `area` has no palika. It is null exactly when every level is filled. */
export type AreaLimitation =
  | null
  /** The circle of uncertainty covers several areas, so `area` may even be empty. */
  | 'approximatePosition'
  | 'protectedArea'
  /** A sync has removed the area that the grid names, and no geocoded name replaced it. */
  | 'unmatchedName';

export type AreaResolution =
  | { status: 'outsideNepal' }
  | { status: 'resolved'; area: Area; limitation: AreaLimitation; isOffline: boolean };

export type ResolveAreaServices = { database: SqlExecutor; geocoder: Geocoder; network: Network };

const GEOCODER_TIMEOUT_MS = 3_000;
/** About half a cell. A position at least this accurate is as good as the grid. */
const MAX_PRECISE_ACCURACY_METERS = 100;
/** Half a cell's diagonal: how far the grid's border can be from the one it was measured on. */
const GRID_TOLERANCE_METERS = 150;
/** A circle this wide fits in no province, so a wider one would only read more rows. */
const MAX_RADIUS_METERS = 100_000;

const PALIKA_SIZE_RANKS: Record<PalikaType, number> = {
  rural_municipality: 0,
  municipality: 1,
  submetropolitan: 2,
  metropolitan: 3,
};

/** Once `signal` has aborted, the geocoder is not called and the grid answers alone. */
export async function resolveArea(
  { database, geocoder, network }: ResolveAreaServices,
  position: Position,
  signal?: AbortSignal,
): Promise<AreaResolution> {
  const accuracyMeters = position.accuracyMeters ?? 0;
  const isApproximate = accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
  const radiusMeters = isApproximate
    ? Math.min(accuracyMeters, MAX_RADIUS_METERS)
    : GRID_TOLERANCE_METERS;
  const nearbyAreas = await findAreasNear(database, position, radiusMeters);
  const nearestArea = nearbyAreas.find((area) => area.districtId !== undefined);
  if (!nearestArea) return { status: 'outsideNepal' };

  const isOffline = !(await getNetworkState(network)).isOnline;
  if (isApproximate && nearbyAreas.length > 1) {
    const area = toArea(await getAreaPath(database, getCommonArea(nearbyAreas)));
    return { status: 'resolved', area, limitation: 'approximatePosition', isOffline };
  }

  let path = await getAreaPath(database, nearestArea);
  const names = isOffline ? null : await getGeocodedNames(geocoder, position, signal);
  if (names) {
    const namedArea = await matchAreaNames(database, names, nearestArea);
    const namedPath = await getAreaPath(database, namedArea);
    if (canReplaceGridArea(namedPath, path, nearbyAreas)) path = namedPath;
  }
  const limitation = getLimitation(path, nearestArea);
  return { status: 'resolved', area: toArea(path), limitation, isOffline };
}

/** The levels on which all of `areas` agree. */
function getCommonArea(areas: Area[]): Area {
  const getCommonId = (level: keyof Area): string | undefined =>
    areas.every((area) => area[level] === areas[0][level]) ? areas[0][level] : undefined;
  return {
    provinceId: getCommonId('provinceId'),
    districtId: getCommonId('districtId'),
    palikaId: getCommonId('palikaId'),
  };
}

/** Resolves to null when the geocoder fails or times out, since the grid can answer alone. */
async function getGeocodedNames(
  geocoder: Geocoder,
  { latitude, longitude }: Position,
  signal?: AbortSignal,
): Promise<GeocodedNames | null> {
  if (signal?.aborted) return null;
  try {
    const request = geocoder.reverseGeocode({ latitude, longitude });
    return await withTimeout(request, GEOCODER_TIMEOUT_MS, signal);
  } catch {
    return null;
  }
}

/**
 * A name decides only between palikas that meet at the point. Geocoders give a city's name to its
 * suburbs too, so a larger palika, or one named like its district, never replaces the grid's.
 */
function canReplaceGridArea(namedPath: AreaPath, gridPath: AreaPath, nearbyAreas: Area[]): boolean {
  const namedPalika = namedPath.palika;
  if (!namedPalika || !nearbyAreas.some((area) => area.palikaId === namedPalika.id)) return false;
  if (!gridPath.palika) return true;
  const isLarger = PALIKA_SIZE_RANKS[namedPalika.type] > PALIKA_SIZE_RANKS[gridPath.palika.type];
  return !isLarger && namedPalika.name !== namedPath.district?.name;
}

function getLimitation(path: AreaPath, gridArea: Area): AreaLimitation {
  if (path.palika) return null;
  return gridArea.palikaId === undefined ? 'protectedArea' : 'unmatchedName';
}
