import type { RateItemSummary } from '@/api';

const SYNONYM_GROUPS = [
  ['replace', 'renew'],
  ['basin', 'whb'],
  ['toilet', 'wc', 'w c'],
  ['upvc', 'pvcu', 'pvc u'],
  ['downpipe', 'rwp'],
];

// A shorter word matches only at the start of a word: "tap" should not find "staple".
const MIN_SUBSTRING_LENGTH = 4;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A code without letter case, punctuation or leading zeros. */
export function normalizeRateCode(code: string): string {
  return splitWords(code)
    .join('')
    .replace(/^0+(?=.)/, '');
}

/** Every word in the result follows a space. */
export function buildRateSearchText({ code, description }: RateItemSummary): string {
  return ['', normalizeRateCode(code), ...splitWords(`${code} ${description}`)].join(' ');
}

function listSynonyms(word: string): string[] {
  const isMatch = (synonym: string): boolean =>
    word.length < MIN_SUBSTRING_LENGTH ? synonym === word : synonym.startsWith(word);
  return SYNONYM_GROUPS.find((group) => group.some(isMatch)) ?? [];
}

/** For each word of `query`, the substrings of which a search text must contain one. */
export function buildRateSearchTerms(query: string): string[][] {
  return splitWords(query).map((word) =>
    [...new Set([word, ...listSynonyms(word)])].map((term) =>
      term.length < MIN_SUBSTRING_LENGTH ? ` ${term}` : term,
    ),
  );
}
