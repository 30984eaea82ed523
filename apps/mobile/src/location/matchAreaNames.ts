import type { Area } from '../directory/types';
import { findAreaTypes } from '../search/areaTypeWords';
import { buildPhraseKey } from '../search/buildSearchKeys';
import { isNumber, splitWords } from '../search/splitWords';
import type { SqlExecutor } from '../storage/database';
import type { GeocodedNames } from './types';

/** `names` and `localities` are JSON arrays of strings. */
type AreaRow = { id: string; names: string };
type DistrictRow = AreaRow & { provinceId: string };
type PalikaRow = AreaRow & { localities: string };

const NAMES_COLUMN = `json_insert(aliases, '$[#]', name, '$[#]', name_ne) AS names`;

/**
 * Matches geocoded names to ids by name, alias and locality. Many palikas share a name, so one is
 * matched only inside the named district or, if `names` has no known district, that of `gridArea`.
 */
export async function matchAreaNames(
  database: SqlExecutor,
  names: GeocodedNames,
  gridArea: Area,
): Promise<Area> {
  const provinces = await database.getAll<AreaRow>(`SELECT id, ${NAMES_COLUMN} FROM provinces`);
  const province = findOnlyMatch(provinces, 'names', names.region);

  // The province tells apart the two halves of Rukum and of Nawalparasi.
  const districts = await database.getAll<DistrictRow>(
    `SELECT id, province_id AS provinceId, ${NAMES_COLUMN} FROM districts
     WHERE province_id = coalesce(?, province_id)`,
    [province?.id ?? null],
  );
  const district =
    findOnlyMatch(districts, 'names', names.subregion) ??
    districts.find(({ id }) => id === gridArea.districtId);
  if (!district) return { provinceId: province?.id };

  const palikas = await database.getAll<PalikaRow>(
    `SELECT id, localities, ${NAMES_COLUMN} FROM palikas WHERE district_id = ?`,
    [district.id],
  );
  // The neighbourhood comes first: it is more specific than the city.
  const palika = findPalika(palikas, names.district) ?? findPalika(palikas, names.city);
  return { provinceId: district.provinceId, districtId: district.id, palikaId: palika?.id };
}

function findPalika(palikas: PalikaRow[], name: string | null): PalikaRow | undefined {
  return findOnlyMatch(palikas, 'names', name) ?? findOnlyMatch(palikas, 'localities', name);
}

/** Finds the row whose `column` lists `name`. A name that several rows list matches none. */
function findOnlyMatch<Column extends string, Row extends Record<Column, string>>(
  rows: Row[],
  column: Column,
  name: string | null,
): Row | undefined {
  const keys = buildNameKeys(name ?? '');
  if (keys.length === 0) return undefined;
  const matches = rows.filter((row) =>
    (JSON.parse(row[column]) as string[]).some((rowName) =>
      keys.includes(buildPhraseKey(splitWords(rowName))),
    ),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * The phonetic keys of `name` with and without each trailing area type or ward number, so that
 * "Pokhara Metropolitan City-6" yields the key of "पोखरा" and "Province 1" still yields its own.
 */
function buildNameKeys(name: string): string[] {
  const words = splitWords(name);
  const keys: string[] = [];
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    keys.push(buildPhraseKey(words.slice(0, wordCount)));
    const lastWord = words[wordCount - 1];
    if (!isNumber(lastWord) && findAreaTypes(lastWord).length === 0) break;
  }
  return keys;
}
