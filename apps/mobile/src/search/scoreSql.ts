import type { SqlCondition } from '../directory/contactSql';
import type { LabelMatch } from './findLabels';
import type { SearchPlan } from './planSearch';
import { listTermPatterns, toKeyTerm, toSubstring, type TermPattern } from './terms';

/** Points for each typed word. A spelling outranks a key, and a name outranks a label. */
const NAME_POINTS = { literal: 10, phonetic: 7, literalPrefix: 6, phoneticPrefix: 2 };
const LABEL_POINTS = { literal: 9, phonetic: 6, partial: 3 };
const LOCALITY_PENALTY = 1;

/** Points for the query as a whole. */
const WHOLE_NAME_POINTS = 30;
const NAME_START_POINTS = 3;
const WHOLE_PHONE_POINTS = 100;
const PHONE_START_POINTS = 50;

/** A contact's phones as `"014221119","100"`, in which a quote marks each end of a number. */
export const PHONE_DIGITS = "replace(contacts.phones, '-', '')";

/** The SQL expression that scores a row of `contacts` joined with `search_names`. */
export function buildScore(plan: SearchPlan): SqlCondition {
  const parts = [
    ...plan.requiredWords.map(scoreWord),
    ...(plan.requiredWords.length > 0 ? [scoreWholeName(plan.words)] : []),
    ...scoreLabels(plan.labels),
    ...(plan.phoneDigits ? [scorePhone(plan.phoneDigits)] : []),
  ];
  return {
    sql: parts.map((part) => part.sql).join(' + ') || '0',
    parameters: parts.flatMap((part) => part.parameters),
  };
}

/** The points of the first substring that `column` contains. */
function scoreSubstrings(column: string, choices: [string, number][]): SqlCondition {
  const cases = choices.map(([, points]) => `WHEN instr(${column}, ?) THEN ${points}`);
  return {
    sql: `CASE ${cases.join(' ')} ELSE 0 END`,
    parameters: choices.map(([substring]) => substring),
  };
}

export function getNamePoints({ isPrefix, isPhonetic }: TermPattern): number {
  if (isPhonetic) return isPrefix ? NAME_POINTS.phoneticPrefix : NAME_POINTS.phonetic;
  return isPrefix ? NAME_POINTS.literalPrefix : NAME_POINTS.literal;
}

function scoreWord(word: string): SqlCondition {
  return scoreSubstrings(
    'name_terms',
    listTermPatterns(word).map((pattern) => [toSubstring(pattern), getNamePoints(pattern)]),
  );
}

function scoreWholeName(words: string[]): SqlCondition {
  const nameStart: [string, number] = [`| ${words.join(' ')}`, NAME_START_POINTS];
  // One word is left out: every "Police" or "Ambulance" would outrank a better match.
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
    const idsByCase = new Map<string, Set<string>>();
    for (const label of spanLabels.sort((a, b) => getLabelPoints(b) - getLabelPoints(a))) {
      const sqlCase = `WHEN contacts.${label.kind}_id IN (SELECT value FROM json_each(?)) THEN ${getLabelPoints(label)}`;
      idsByCase.set(sqlCase, (idsByCase.get(sqlCase) ?? new Set<string>()).add(label.id));
    }
    return {
      sql: `CASE ${[...idsByCase.keys()].join(' ')} ELSE 0 END`,
      parameters: [...idsByCase.values()].map((ids) => JSON.stringify([...ids])),
    };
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
