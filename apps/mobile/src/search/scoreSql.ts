import { joinSql, LAST_RESORT_PRIORITY, type SqlCondition } from '../directory/contactSql';
import type { LabelMatch } from './findLabels';
import type { SearchPlan } from './planSearch';
import { toKeyTerm, toSubstring, type TermPattern } from './terms';

/** Points for each typed word. A spelling outranks a key, and a name outranks a label. */
const NAME_POINTS = { literal: 10, literalPrefix: 7, phonetic: 6, phoneticPrefix: 2 };
const LABEL_POINTS = { literal: 9, phonetic: 4, partial: 3 };
const LOCALITY_PENALTY = 1;

/** The same for every contact of a plan. It keeps the scores of two plans comparable. */
const CATEGORY_WORD_POINTS = NAME_POINTS.literal + LABEL_POINTS.literal;

/** Points for the query as a whole. */
const WHOLE_NAME_POINTS = 30;
const NAME_START_POINTS = 3;
/** In a list of a category, outweighs a name that happens to contain the area's. */
const LAST_RESORT_PENALTY = 12;
const WHOLE_PHONE_POINTS = 100;
const PHONE_START_POINTS = 50;

const LAST_RESORT_SCORE: SqlCondition = {
  sql: `iif(contacts.priority >= ${LAST_RESORT_PRIORITY}, -${LAST_RESORT_PENALTY}, 0)`,
  parameters: [],
};

/** A contact's phones as `"014221119","100"`, in which a quote marks each end of a number. */
export const PHONE_DIGITS = "replace(contacts.phones, '-', '')";

/** The SQL expression that scores a row of `contacts` joined with `search_names`. */
export function buildScore(plan: SearchPlan): SqlCondition {
  const isCategoryInArea = plan.categoryIds.length > 0 && plan.labels.length > 0;
  return sumScores([
    { sql: String(plan.categoryWordCount * CATEGORY_WORD_POINTS), parameters: [] },
    ...plan.patternsByWord.map(scoreWord),
    ...(plan.patternsByWord.length > 0 ? [scoreWholeName(plan.words)] : []),
    ...scoreLabels(plan.labels),
    ...(isCategoryInArea ? [LAST_RESORT_SCORE] : []),
    ...(plan.phoneDigits ? [scorePhone(plan.phoneDigits)] : []),
  ]);
}

export function sumScores(scores: SqlCondition[]): SqlCondition {
  return joinSql(scores, ' + ');
}

export function buildCase(cases: SqlCondition[], otherwise: '0' | 'NULL'): SqlCondition {
  const { sql, parameters } = joinSql(cases, ' ');
  return { sql: `CASE ${sql} ELSE ${otherwise} END`, parameters };
}

/** A `WHEN` clause for each pair of a substring of `column` and its points. */
export function buildSubstringCases(column: string, choices: [string, number][]): SqlCondition[] {
  return choices.map(([substring, points]) => ({
    sql: `WHEN instr(${column}, ?) THEN ${points}`,
    parameters: [substring],
  }));
}

/** The points of the first substring that `column` contains. */
function scoreSubstrings(column: string, choices: [string, number][]): SqlCondition {
  return buildCase(buildSubstringCases(column, choices), '0');
}

export function getNamePoints({ isPrefix, isPhonetic }: TermPattern): number {
  if (isPhonetic) return isPrefix ? NAME_POINTS.phoneticPrefix : NAME_POINTS.phonetic;
  return isPrefix ? NAME_POINTS.literalPrefix : NAME_POINTS.literal;
}

function scoreWord(patterns: TermPattern[]): SqlCondition {
  return scoreSubstrings(
    'name_terms',
    patterns.map((pattern) => [toSubstring(pattern), getNamePoints(pattern)]),
  );
}

function scoreWholeName(words: string[]): SqlCondition {
  const nameStart: [string, number] = [`| ${words.join(' ')}`, NAME_START_POINTS];
  // One word is no whole name: it is the start of a longer query as often as not.
  if (words.length === 1) return scoreSubstrings('name_terms', [nameStart]);
  return scoreSubstrings('name_terms', [
    [`| ${words.map(toKeyTerm).join(' ')} |`, WHOLE_NAME_POINTS],
    nameStart,
  ]);
}

/** One expression for each run of words, which earns the points of its best label. */
function scoreLabels(labels: LabelMatch[]): SqlCondition[] {
  const labelsBySpan = new Map<string, LabelMatch[]>();
  for (const label of labels) {
    const span = `${label.start}-${label.end}`;
    labelsBySpan.set(span, [...(labelsBySpan.get(span) ?? []), label]);
  }
  return [...labelsBySpan.values()].map((spanLabels) => {
    const cases = spanLabels
      .sort((a, b) => getLabelPoints(b) - getLabelPoints(a))
      .map((label) => ({
        sql: `WHEN contacts.${label.kind}_id = ? THEN ${getLabelPoints(label)}`,
        parameters: [label.id],
      }));
    return buildCase(cases, '0');
  });
}

function getLabelPoints(label: LabelMatch): number {
  const points = LABEL_POINTS[label.quality] - (label.isLocality ? LOCALITY_PENALTY : 0);
  return points * (label.end - label.start);
}

function scorePhone(digits: string): SqlCondition {
  // After a country code, a landline is written without its leading zero.
  return scoreSubstrings(PHONE_DIGITS, [
    [`"${digits}"`, WHOLE_PHONE_POINTS],
    [`"0${digits}"`, WHOLE_PHONE_POINTS],
    [`"${digits}`, PHONE_START_POINTS],
  ]);
}
