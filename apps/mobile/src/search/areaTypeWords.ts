import type { AreaLevel, PalikaType } from '../directory/types';
import { buildSearchKeys, buildWordKey } from './buildSearchKeys';

export type AreaType = Exclude<AreaLevel, 'palika'> | PalikaType;

/** The words that follow an area's name to say what it is, as in "Pokhara Metropolitan City". */
const TYPE_WORDS: Record<AreaType, string> = {
  province: 'province प्रदेश',
  district: 'district जिल्ला',
  metropolitan: 'metropolitan metro city municipality महानगरपालिका महानगर नगरपालिका पालिका',
  submetropolitan:
    'sub submetropolitan metropolitan metro city municipality उप उपमहानगरपालिका महानगरपालिका नगरपालिका पालिका',
  municipality: 'municipality city नगरपालिका नगर पालिका',
  rural_municipality: 'rural municipality गाउँपालिका गाउँ पालिका',
};

const TYPE_KEYS = Object.entries(TYPE_WORDS).map(([type, words]) => ({
  type: type as AreaType,
  words: words.split(' '),
  keys: buildSearchKeys(words),
}));

/** The area types that `word` names, in any spelling. */
export function findAreaTypes(word: string): AreaType[] {
  const key = buildWordKey(word);
  return TYPE_KEYS.filter(({ keys }) => keys.includes(key)).map(({ type }) => type);
}

/** The area types that have a word which starts with `prefix`. */
export function findAreaTypesByPrefix(prefix: string): AreaType[] {
  const prefixKey = buildWordKey(prefix);
  return TYPE_KEYS.filter(
    ({ words, keys }) =>
      words.some((word) => word.startsWith(prefix)) ||
      keys.some((key) => key.startsWith(prefixKey)),
  ).map(({ type }) => type);
}
