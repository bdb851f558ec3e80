import { buildRateSearchTerms } from './rateSearch';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the terms of `query`, synonyms included. The segments join to `text`. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const terms = buildRateSearchTerms(query)
    .flat()
    .sort((first, second) => second.length - first.length);
  if (terms.length === 0) {
    return [{ text, isMatch: false }];
  }
  // Terms hold only letters, digits and spaces. An index in spacedText is one past that in text.
  const spacedText = ` ${text.replace(/[^\p{L}\p{N}]/gu, (symbol) => ' '.repeat(symbol.length))}`;
  const segments: TextSegment[] = [];
  let previousEnd = 0;
  for (const match of spacedText.matchAll(new RegExp(terms.join('|'), 'gi'))) {
    const end = match.index + match[0].length - 1;
    const start = end - match[0].trimStart().length;
    segments.push(
      { text: text.slice(previousEnd, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    previousEnd = end;
  }
  return [...segments, { text: text.slice(previousEnd), isMatch: false }];
}
