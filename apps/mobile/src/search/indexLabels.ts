import type { AreaLevel } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { buildPhraseKey } from './buildSearchKeys';
import { removeStopWords } from './parseQuery';
import { isNumber, splitWords } from './splitWords';
import { buildTermList } from './terms';
import { updateVocabulary } from './vocabulary';

/** A label is an area or a category: a row whose names also find the contacts that refer to it. */
export type LabelKind = AreaLevel | 'category';

export const LABEL_TABLES = {
  province: 'provinces',
  district: 'districts',
  palika: 'palikas',
  category: 'categories',
} as const;

export const LABEL_KINDS = Object.keys(LABEL_TABLES) as LabelKind[];

type LabelRow = { id: string; name: string; nameNe: string; aliases: string; localities: string };
type Label = { id: string; names: string[]; aliases: string[]; localities: string[] };

const ID_CONDITION = 'id IN (SELECT value FROM json_each(?))';

/** Replaces the `search_labels` and `search_phrases` rows of `ids` with their current names. */
export async function indexLabels(
  transaction: SqlExecutor,
  kind: LabelKind,
  ids: string[],
): Promise<void> {
  const idsJson = JSON.stringify(ids);
  const removedPhrases = await transaction.getAll<{ phrase: string }>(
    `DELETE FROM search_phrases WHERE kind = ? AND ${ID_CONDITION} RETURNING phrase`,
    [kind, idsJson],
  );
  await transaction.run(`DELETE FROM search_labels WHERE kind = ? AND ${ID_CONDITION}`, [
    kind,
    idsJson,
  ]);

  const labels = await readLabels(transaction, kind, idsJson);
  const termLists = labels.map(({ id, names, aliases, localities }) => [
    id,
    ...[names, aliases, localities].map((texts) => buildTermList(texts.filter(isUnnumbered))),
  ]);
  await transaction.run(
    `INSERT INTO search_labels
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [kind, JSON.stringify(termLists)],
  );
  const phrases = labels.flatMap(listPhrases);
  await transaction.run(
    `INSERT INTO search_phrases
     SELECT value ->> 'key', value ->> 'phrase', ?, value ->> 'id', value ->> 'isLocality'
     FROM json_each(?)`,
    [kind, JSON.stringify(phrases)],
  );
  await updateVocabulary(
    transaction,
    phrases.flatMap(listWords),
    removedPhrases.flatMap(listWords),
  );
}

async function readLabels(
  transaction: SqlExecutor,
  kind: LabelKind,
  idsJson: string,
): Promise<Label[]> {
  const rows = await transaction.getAll<LabelRow>(
    `SELECT id, name, name_ne AS nameNe, aliases,
            ${kind === 'palika' ? 'localities' : "'[]'"} AS localities
     FROM ${LABEL_TABLES[kind]} WHERE ${ID_CONDITION}`,
    [idsJson],
  );
  return rows.map((row) => ({
    id: row.id,
    names: [row.name, row.nameNe],
    aliases: JSON.parse(row.aliases) as string[],
    localities: JSON.parse(row.localities) as string[],
  }));
}

/** "Province 5" is found as a whole phrase only: as a term, its 5 would match "ward 5". */
function isUnnumbered(text: string): boolean {
  return !splitWords(text).some(isNumber);
}

function listPhrases(
  label: Label,
): { key: string; phrase: string; id: string; isLocality: boolean }[] {
  const toPhrase = (text: string): string => splitWords(text).join(' ');
  // "प्रदेश नं. ५" is also typed without its "नं.".
  const shortAliases = label.aliases
    .filter((alias) => !isUnnumbered(alias))
    .map((alias) => removeStopWords(splitWords(alias)).join(' '));
  const ownPhrases = [...label.names, ...label.aliases, ...shortAliases].map(toPhrase);
  return [...new Set([...ownPhrases, ...label.localities.map(toPhrase)])]
    .filter((phrase) => phrase !== '')
    .map((phrase) => ({
      key: buildPhraseKey(phrase.split(' ')),
      phrase,
      id: label.id,
      isLocality: !ownPhrases.includes(phrase),
    }));
}

/** A phrase of several words is also an entry itself, for people who write it as one word. */
function listWords({ phrase }: { phrase: string }): string[] {
  return phrase.includes(' ') ? [phrase, ...phrase.split(' ')] : [phrase];
}
