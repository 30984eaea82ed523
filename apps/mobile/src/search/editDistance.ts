export type EditDistances = { toWord: number; toPrefix: number };

/**
 * Counts the insertions, deletions, substitutions and transpositions of adjacent characters that
 * turn `typed` into `word`, and into the nearest prefix of `word`.
 */
export function measureEditDistances(typed: string, word: string): EditDistances {
  let rowBeforePrevious: number[] = [];
  let previousRow = Array.from({ length: word.length + 1 }, (_, column) => column);
  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    for (let j = 1; j <= word.length; j++) {
      const substitution = previousRow[j - 1] + (typed[i - 1] === word[j - 1] ? 0 : 1);
      row[j] = Math.min(substitution, previousRow[j] + 1, row[j - 1] + 1);
      if (i > 1 && j > 1 && typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1]) {
        row[j] = Math.min(row[j], rowBeforePrevious[j - 2] + 1);
      }
    }
    rowBeforePrevious = previousRow;
    previousRow = row;
  }
  return { toWord: previousRow[word.length], toPrefix: Math.min(...previousRow) };
}

/** Every string that is at most one edit from `word`, with new characters from `alphabet`. */
export function listSingleEdits(word: string, alphabet: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const rest = tail.slice(1);
    edits.push(head + rest);
    if (rest) edits.push(head + rest[0] + tail[0] + rest.slice(1));
    for (const character of alphabet) {
      edits.push(head + character + tail);
      if (tail) edits.push(head + character + rest);
    }
  }
  return edits;
}
