import type { SqlExecutor } from '../storage/database';
import { buildPhraseKey } from './buildSearchKeys';
import type { LabelKind } from './indexLabels';

/** A run of typed words, from `start` up to but excluding `end`, that names an area or category. */
export type LabelMatch = {
  start: number;
  end: number;
  kind: LabelKind;
  id: string;
  isLocality: boolean;
  /** `partial` is the start of a name that is still being typed. */
  quality: 'literal' | 'phonetic' | 'partial';
};

type Span = { start: number; end: number; phrase: string; key: string; lastKey: string };
type PhraseRow = Pick<LabelMatch, 'kind' | 'id'> & {
  spanIndex: number;
  key: string;
  phrase: string;
  isLocality: number;
};

const MAX_PHRASE_WORD_COUNT = 4;
const MIN_PARTIAL_KEY_LENGTH = 3;

/** Finds every area and category whose whole name, alias or locality occurs in `words`. */
export async function findLabels(database: SqlExecutor, words: string[]): Promise<LabelMatch[]> {
  const spans = listSpans(words);
  if (spans.length === 0) return [];
  const rows = await database.getAll<PhraseRow>(
    `SELECT span.key AS spanIndex, phrases.key, phrase, kind, phrases.id, is_locality AS isLocality
     FROM json_each(?) span CROSS JOIN search_phrases phrases
     WHERE phrases.key BETWEEN span.value ->> 0 AND span.value ->> 1
       AND (phrases.key = span.value ->> 0 OR NOT is_locality)`,
    [JSON.stringify(spans.map((span) => [span.key, span.lastKey]))],
  );
  return rows.flatMap((row) => {
    const span = spans[row.spanIndex];
    const quality = getQuality(span, row);
    if (!quality) return [];
    const { kind, id } = row;
    return { start: span.start, end: span.end, kind, id, isLocality: !!row.isLocality, quality };
  });
}

export function covers(label: LabelMatch, wordIndex: number): boolean {
  return label.start <= wordIndex && wordIndex < label.end;
}

function listSpans(words: string[]): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < words.length; start++) {
    const lastEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = start + 1; end <= lastEnd; end++) {
      const spanWords = words.slice(start, end);
      const key = buildPhraseKey(spanWords);
      if (hasSilentEnd(spanWords, key)) continue;
      const isOpen = end === words.length && key.length >= MIN_PARTIAL_KEY_LENGTH;
      spans.push({
        start,
        end,
        phrase: spanWords.join(' '),
        key,
        lastKey: isOpen ? `${key}~` : key,
      });
    }
  }
  return spans;
}

/** Folding can swallow a short first or last word, but "asha aspatal" is more than "aspatal". */
function hasSilentEnd(words: string[], key: string): boolean {
  if (words.length === 1) return false;
  return [words.slice(1), words.slice(0, -1)].some((rest) => buildPhraseKey(rest) === key);
}

function getQuality(span: Span, row: PhraseRow): LabelMatch['quality'] | null {
  if (row.phrase === span.phrase) return 'literal';
  // A short key says little: "ag" and "ga" are not yet "आगो" or "गाउँ".
  if (row.key === span.key && span.phrase.length >= MIN_PARTIAL_KEY_LENGTH) return 'phonetic';
  return row.key !== span.key ? 'partial' : null;
}
