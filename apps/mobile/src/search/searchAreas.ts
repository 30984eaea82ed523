import { toArea } from '../directory/areas';
import type { SqlCondition } from '../directory/contactSql';
import type { Area, AreaLevel, AreaPath } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { findAreaTypes, findAreaTypesByPrefix } from './areaTypeWords';
import { buildPhraseKey } from './buildSearchKeys';
import { MAX_QUERY_LENGTH, MAX_WORD_COUNT, removeStopWords } from './parseQuery';
import { getNamePoints } from './scoreSql';
import { splitWords } from './splitWords';
import { suggestRewrites } from './suggestRewrites';
import { buildTermList, listTermPatterns, toSubstring } from './terms';

export type AreaRequest = { text: string; levels: AreaLevel[]; within: Area };

export type AreaMatch = {
  level: AreaLevel;
  area: Area;
  path: AreaPath;
  /** The village or town that matched, when the palika's own name did not. */
  locality: string | null;
};

type AreaRow = { level: AreaLevel; path: string; localities: string | null; ownTerms: string };

const MAX_REWRITE_ATTEMPT_COUNT = 8;

/** Every area with the rows above it, and the terms by which it is found. */
const AREAS = `
  SELECT label.kind AS level, label.id, coalesce(palikas.type, label.kind) AS type,
         coalesce(palikas.name, districts.name, provinces.id) AS sort_name,
         provinces.id AS province_id, districts.id AS district_id, palikas.id AS palika_id,
         label.name_terms || label.alias_terms AS own_terms, label.locality_terms, palikas.localities,
         (SELECT group_concat(name_terms || alias_terms, '') FROM search_labels
          WHERE (kind = 'district' AND id = palikas.district_id)
             OR (kind = 'province' AND id = districts.province_id)) AS parent_terms,
         json_object(
           'province', json_object('id', provinces.id, 'name', provinces.name, 'nameNe', provinces.name_ne),
           'district', json_object('id', districts.id, 'name', districts.name, 'nameNe', districts.name_ne),
           'palika', json_object('id', palikas.id, 'name', palikas.name, 'nameNe', palikas.name_ne,
                                 'type', palikas.type, 'wardCount', palikas.ward_count)
         ) AS path
  FROM search_labels label
  LEFT JOIN palikas ON label.kind = 'palika' AND palikas.id = label.id
  LEFT JOIN districts ON districts.id = iif(label.kind = 'district', label.id, palikas.district_id)
  LEFT JOIN provinces ON provinces.id = iif(label.kind = 'province', label.id, districts.province_id)`;

/** Lists the areas of `levels` inside `within` that match `text`, best first; blank text, all. */
export async function searchAreas(
  database: SqlExecutor,
  request: AreaRequest,
): Promise<AreaMatch[]> {
  if (request.text.trim() === '') return findAreas(database, [], request);
  const words = splitWords(request.text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];

  const matches = await findAreas(database, words, request);
  if (matches.length > 0) return matches;
  const rewrites = await suggestRewrites(database, words);
  for (const rewrite of rewrites.slice(0, MAX_REWRITE_ATTEMPT_COUNT)) {
    const correctedMatches = await findAreas(database, rewrite.words, request);
    if (correctedMatches.length > 0) return correctedMatches;
  }
  return [];
}

async function findAreas(
  database: SqlExecutor,
  typedWords: string[],
  { levels, within }: AreaRequest,
): Promise<AreaMatch[]> {
  const words = removeStopWords(typedWords);
  const phraseKey = buildPhraseKey(typedWords);
  const isWholeName =
    '(level, id) IN (SELECT kind, id FROM search_phrases WHERE key = ? AND NOT is_locality)';
  const condition = buildWordsCondition(words);
  const score = buildAreaScore(words);
  const rows = await database.getAll<AreaRow>(
    `SELECT level, path, localities, own_terms AS ownTerms FROM (${AREAS})
     WHERE level IN (SELECT value FROM json_each(?))
       AND province_id IS coalesce(?, province_id) AND district_id IS coalesce(?, district_id)
       AND palika_id IS coalesce(?, palika_id) AND (${isWholeName} OR ${condition.sql})
     ORDER BY ${score.sql} + (${isWholeName}) DESC,
              palika_id IS NOT NULL, district_id IS NOT NULL, sort_name, id`,
    [
      JSON.stringify(levels),
      within.provinceId ?? null,
      within.districtId ?? null,
      within.palikaId ?? null,
      phraseKey,
      ...condition.parameters,
      ...score.parameters,
      phraseKey,
    ],
  );
  return rows.map((row) => toAreaMatch(row, words));
}

function buildContainsCondition(column: string, word: string): SqlCondition {
  const substrings = listTermPatterns(word).map(toSubstring);
  return { sql: substrings.map(() => `instr(${column}, ?)`).join(' OR '), parameters: substrings };
}

/** Some word names the area itself or its type, and every other word may name an area above it. */
function buildWordsCondition(words: string[]): SqlCondition {
  if (words.length === 0) return { sql: 'TRUE', parameters: [] };
  const buildCondition = (column: string, word: string, types: string[]): SqlCondition => {
    const contains = buildContainsCondition(column, word);
    return {
      sql: `(${contains.sql} OR type IN (SELECT value FROM json_each(?)))`,
      parameters: [...contains.parameters, JSON.stringify(types)],
    };
  };
  const someWord = words.map((word) =>
    buildCondition('own_terms || locality_terms', word, findAreaTypes(word)),
  );
  const everyWord = words.map((word, index) =>
    buildCondition(
      'concat(own_terms, locality_terms, parent_terms)',
      word,
      index > 0 ? findAreaTypesByPrefix(word) : findAreaTypes(word),
    ),
  );
  return {
    sql: `(${someWord.map(({ sql }) => sql).join(' OR ')}) AND ${everyWord.map(({ sql }) => sql).join(' AND ')}`,
    parameters: [...someWord, ...everyWord].flatMap(({ parameters }) => parameters),
  };
}

function buildAreaScore(words: string[]): SqlCondition {
  const scores = words.map((word) => {
    const patterns = listTermPatterns(word);
    const cases = [
      ...patterns.map((pattern) => `WHEN instr(own_terms, ?) THEN ${2 * getNamePoints(pattern)}`),
      ...patterns.map((pattern) => `WHEN instr(locality_terms, ?) THEN ${getNamePoints(pattern)}`),
    ];
    const substrings = patterns.map(toSubstring);
    return {
      sql: `CASE ${cases.join(' ')} ELSE 0 END`,
      parameters: [...substrings, ...substrings],
    };
  });
  return {
    sql: scores.map(({ sql }) => sql).join(' + ') || '0',
    parameters: scores.flatMap(({ parameters }) => parameters),
  };
}

function toAreaMatch(row: AreaRow, words: string[]): AreaMatch {
  const { province, district, palika } = JSON.parse(row.path) as Required<AreaPath>;
  const path = {
    province,
    district: row.level === 'province' ? undefined : district,
    palika: row.level === 'palika' ? palika : undefined,
  };
  return { level: row.level, area: toArea(path), path, locality: findLocality(row, words) };
}

function findLocality(row: AreaRow, words: string[]): string | null {
  const substringsByWord = words.map((word) => listTermPatterns(word).map(toSubstring));
  const substrings = substringsByWord
    .filter((wordSubstrings) => !wordSubstrings.some((text) => row.ownTerms.includes(text)))
    .flat();
  if (!row.localities || substrings.length === 0) return null;
  const localities = JSON.parse(row.localities) as string[];
  const termLists = localities.map((locality) => buildTermList([locality]));
  for (const substring of substrings) {
    const index = termLists.findIndex((terms) => terms.includes(substring));
    if (index >= 0) return localities[index];
  }
  return null;
}
