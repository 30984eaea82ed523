import { getNarrowestEntity, toArea } from '../directory/areas';
import type { SqlCondition } from '../directory/contactSql';
import type { Area, AreaLevel, AreaPath, NamedEntity } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { findAreaTypes, findAreaTypesByPrefix, type AreaType } from './areaTypeWords';
import { assessWords } from './assessWords';
import { buildPhraseKey } from './buildSearchKeys';
import { LABEL_TABLES } from './indexLabels';
import { removeStopWords, splitQueryWords } from './parseQuery';
import { buildCase, buildSubstringCases, getNamePoints, sumScores } from './scoreSql';
import { suggestRewrites } from './suggestRewrites';
import { buildTermList, listTermPatterns, toSubstring, type TermPattern } from './terms';

export type AreaRequest = { text: string; levels: AreaLevel[]; within: Area };

export type AreaMatch = {
  level: AreaLevel;
  /** The row of `path` at `level`. */
  entity: NamedEntity;
  area: Area;
  path: AreaPath;
  /** The village or town that matched, when the palika's own name did not. */
  locality: string | null;
};

/** The term lists and the localities are read only when words were typed. */
type AreaRow = {
  level: AreaLevel;
  path: string;
  ownTerms?: string;
  localityTerms?: string;
  localities?: string | null;
};

const MAX_REWRITE_ATTEMPT_COUNT = 5;

/** A word that names only the province, or starts a type word, narrows a match but makes none. */
const CONTEXT_POINTS = 0;
const DISTRICT_POINTS = 1;
const TYPE_POINTS = 1;
const OWN_NAME_FACTOR = 2;
const WHOLE_NAME_POINTS = 100;

const OWN_TERMS = 'own.name_terms || own.alias_terms';

const LOCALITY_COLUMNS = `, ${OWN_TERMS} AS ownTerms, own.locality_terms AS localityTerms, palikas.localities`;

const AREA_TABLES = `
  search_labels own
  LEFT JOIN palikas ON own.kind = 'palika' AND palikas.id = own.id
  LEFT JOIN districts ON districts.id = iif(own.kind = 'district', own.id, palikas.district_id)
  LEFT JOIN provinces ON provinces.id = iif(own.kind = 'province', own.id, districts.province_id)`;

const AREA_PATH = `json_object(
  'province', json_object('id', provinces.id, 'name', provinces.name, 'nameNe', provinces.name_ne),
  'district', json_object('id', districts.id, 'name', districts.name, 'nameNe', districts.name_ne),
  'palika', json_object('id', palikas.id, 'name', palikas.name, 'nameNe', palikas.name_ne,
                        'type', palikas.type, 'wardCount', palikas.ward_count))`;

/** Lists the areas of `levels` inside `within` that match `text`, best first; blank text, all. */
export async function searchAreas(
  database: SqlExecutor,
  request: AreaRequest,
): Promise<AreaMatch[]> {
  if (request.text.trim() === '') return findAreas(database, [], request);
  const words = splitQueryWords(request.text);
  if (words.length === 0) return [];

  const matches = await findAreas(database, words, request);
  if (matches.length > 0) return matches;
  const familiarities = await assessWords(database, words);
  const rewrites = await suggestRewrites(database, words, familiarities);
  for (const rewrite of rewrites.slice(0, MAX_REWRITE_ATTEMPT_COUNT)) {
    const correctedMatches = await findAreas(database, rewrite.words, request);
    if (correctedMatches.length > 0) return correctedMatches;
  }
  return [];
}

async function findAreas(
  database: SqlExecutor,
  words: string[],
  { levels, within }: AreaRequest,
): Promise<AreaMatch[]> {
  const score = buildAreaScore(words);
  const rows = await database.getAll<AreaRow>(
    `SELECT own.kind AS level, ${AREA_PATH} AS path, ${score.sql} AS score
            ${words.length > 0 ? LOCALITY_COLUMNS : ''}
     FROM ${AREA_TABLES}
     WHERE own.kind IN (SELECT value FROM json_each(?)) AND provinces.id IS coalesce(?, provinces.id)
       AND districts.id IS coalesce(?, districts.id) AND palikas.id IS coalesce(?, palikas.id)
       AND score > ${CONTEXT_POINTS}
     ORDER BY score DESC, palikas.id IS NOT NULL, districts.id IS NOT NULL,
              coalesce(palikas.name, districts.name), own.id`,
    [
      ...score.parameters,
      JSON.stringify(levels),
      within.provinceId ?? null,
      within.districtId ?? null,
      within.palikaId ?? null,
    ],
  );
  const substrings = removeStopWords(words).flatMap(listTermPatterns).map(toSubstring);
  return rows.map((row) => toAreaMatch(row, substrings));
}

/** The sum of the words' points. A word that matches nothing is NULL, and so is then the sum. */
function buildAreaScore(words: string[]): SqlCondition {
  if (words.length === 0) return { sql: '1', parameters: [] };
  const wordsScore = sumScores(removeStopWords(words).map(scoreWord));
  if (words.length === 1) return wordsScore;
  // The whole name also finds "Province 5" and "Solu Dudhakunda", which no single word does.
  return {
    sql: `coalesce(${wordsScore.sql}, 0) + ${WHOLE_NAME_POINTS} * ((own.kind, own.id) IN (
            SELECT kind, id FROM search_phrases WHERE key = ? AND NOT is_locality))`,
    parameters: [...wordsScore.parameters, buildPhraseKey(words)],
  };
}

function scoreWord(word: string): SqlCondition {
  const patterns = listTermPatterns(word);
  const buildCases = (column: string, factor: number): SqlCondition[] =>
    buildSubstringCases(
      column,
      patterns.map((pattern) => [toSubstring(pattern), factor * getNamePoints(pattern)]),
    );
  return buildCase(
    [
      ...buildCases(OWN_TERMS, OWN_NAME_FACTOR),
      buildTypeCase(findAreaTypes(word), TYPE_POINTS),
      ...buildCases('own.locality_terms', 1),
      buildParentCase(
        'district',
        patterns.slice(0, 1).filter((pattern) => !pattern.isPrefix),
        DISTRICT_POINTS,
      ),
      buildParentCase('district', patterns, CONTEXT_POINTS),
      buildParentCase('province', patterns, CONTEXT_POINTS),
      buildTypeCase(findAreaTypesByPrefix(word), CONTEXT_POINTS),
    ],
    'NULL',
  );
}

function buildTypeCase(types: AreaType[], points: number): SqlCondition {
  const placeholders = types.map(() => '?').join(', ');
  return {
    sql: `WHEN coalesce(palikas.type, own.kind) IN (${placeholders}) THEN ${points}`,
    parameters: types,
  };
}

function buildParentCase(level: AreaLevel, patterns: TermPattern[], points: number): SqlCondition {
  const tests = patterns.map(() => 'instr(name_terms || alias_terms, ?)').join(' OR ') || 'FALSE';
  return {
    sql: `WHEN ${LABEL_TABLES[level]}.id IN (
            SELECT id FROM search_labels WHERE kind = '${level}' AND (${tests})) THEN ${points}`,
    parameters: patterns.map(toSubstring),
  };
}

function toAreaMatch(row: AreaRow, substrings: string[]): AreaMatch {
  const { province, district, palika } = JSON.parse(row.path) as Required<AreaPath>;
  const path = {
    province,
    district: row.level === 'province' ? undefined : district,
    palika: row.level === 'palika' ? palika : undefined,
  };
  const entity = getNarrowestEntity(path);
  return {
    level: row.level,
    entity,
    area: toArea(path),
    path,
    locality: findLocality(row, substrings),
  };
}

/** The locality that has the closest of the typed words' `substrings`, unless the name has one. */
function findLocality(row: AreaRow, substrings: string[]): string | null {
  const substring = substrings.find((text) => row.localityTerms?.includes(text));
  if (!substring || substrings.some((text) => row.ownTerms?.includes(text))) return null;
  const localities = JSON.parse(row.localities ?? '[]') as string[];
  // Keys are costly to build, so the plain spellings are tried first.
  return (
    localities.find((locality) => ` ${locality.toLowerCase()} `.includes(substring)) ??
    localities.find((locality) => buildTermList([locality]).includes(substring)) ??
    null
  );
}
