import type { SqlExecutor } from '../storage/database';
import type { Area, AreaPath, NamedEntity, Palika, WithContactCount } from './types';

const NAME_COLUMNS = 'id, name, name_ne AS nameNe';
const PALIKA_COLUMNS = `${NAME_COLUMNS}, type, ward_count AS wardCount`;

export function listProvinces(database: SqlExecutor): Promise<WithContactCount<NamedEntity>[]> {
  return database.getAll(
    `SELECT ${NAME_COLUMNS},
            (SELECT count(*) FROM contacts WHERE province_id = provinces.id) AS contactCount
     FROM provinces ORDER BY id`,
  );
}

export function listDistricts(
  database: SqlExecutor,
  provinceId: string,
): Promise<WithContactCount<NamedEntity>[]> {
  return database.getAll(
    `SELECT ${NAME_COLUMNS},
            (SELECT count(*) FROM contacts WHERE district_id = districts.id) AS contactCount
     FROM districts WHERE province_id = ? ORDER BY name`,
    [provinceId],
  );
}

export function listPalikas(
  database: SqlExecutor,
  districtId: string,
): Promise<WithContactCount<Palika>[]> {
  return database.getAll(
    `SELECT ${PALIKA_COLUMNS},
            (SELECT count(*) FROM contacts WHERE palika_id = palikas.id) AS contactCount
     FROM palikas WHERE district_id = ? ORDER BY name`,
    [districtId],
  );
}

/**
 * Reads the narrowest level of `area` that exists, and the levels above it. An id that a sync has
 * removed is left out, so a remembered area falls back on its parent.
 */
export async function getAreaPath(database: SqlExecutor, area: Area): Promise<AreaPath> {
  const [palika] = await database.getAll<Palika & { districtId: string }>(
    `SELECT ${PALIKA_COLUMNS}, district_id AS districtId FROM palikas WHERE id = ?`,
    [area.palikaId ?? null],
  );
  const [district] = await database.getAll<NamedEntity & { provinceId: string }>(
    `SELECT ${NAME_COLUMNS}, province_id AS provinceId FROM districts WHERE id = ?`,
    [palika?.districtId ?? area.districtId ?? null],
  );
  const [province] = await database.getAll<NamedEntity>(
    `SELECT ${NAME_COLUMNS} FROM provinces WHERE id = ?`,
    [district?.provinceId ?? area.provinceId ?? null],
  );
  return { province, district, palika };
}

export function toArea(path: AreaPath): Area {
  return {
    provinceId: path.province?.id,
    districtId: path.district?.id,
    palikaId: path.palika?.id,
  };
}

/** The palika, else the district, else the province of `path`. Undefined for all of Nepal. */
export function getNarrowestEntity<Path extends AreaPath>(
  path: Path,
): NamedEntity | Path['province'] {
  return path.palika ?? path.district ?? path.province;
}
