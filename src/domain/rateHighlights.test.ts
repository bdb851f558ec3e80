import fc from 'fast-check';

import { splitAtMatches } from './rateHighlights';

it.each([
  ['CEILING:PATCH PLASTERBOARD', 'plaster patch', ['PATCH', 'PLASTER']],
  ['WHB:RENEW COMPLETE', 'replace basin', ['WHB', 'RENEW']],
  ['TAP:REFIX STAPLE', 'tap', ['TAP']],
  ['PAN:RENEW W.C.', 'toilet', ['W.C']],
  ['TAP:REFIX', '(*', []],
])('highlights "%s" for the query "%s"', (text, query, expected) => {
  const matches = splitAtMatches(text, query).filter(({ isMatch }) => isMatch);

  expect(matches.map((segment) => segment.text)).toEqual(expected);
});

it('never changes the text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('w', 'C', ' ', ':', '²', 'İ', '🔧') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, query) => {
      expect(
        splitAtMatches(text, query)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
