import { parseSearchWords } from './searchQuery';
import { splitByMatches, shortenContext, type TextSegment } from './textSegments';

function bracketMatches(segments: TextSegment[]): string {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
  ['every occurrence', 'Water and stormwater', 'water', '[Water] and storm[water]'],
  ['each of several words', 'Water main works', 'works water', '[Water] main [works]'],
  ['overlapping words as one run', 'Stormwater', 'stormw water', '[Stormwater]'],
  ['accented letters', 'Quyết định số 5', 'dinh', 'Quyết [định] số 5'],
  ['a letter with its combining accent', 'Cafe\u0301 lease', 'cafe', '[Cafe\u0301] lease'],
  ['the right letters after ones that expand', 'Große Straße 5, Bonn', 'bonn', 'Große Straße 5, [Bonn]'],
  ['a whole letter when part of its expansion matches', 'Straße', 'stras', '[Straß]e'],
  ['the right letters after emoji', '👩‍👩‍👧 🎉 party', 'party', '👩‍👩‍👧 🎉 [party]'],
  ['across a soft hyphen', 'bud\u00adget plan', 'budget', '[bud\u00adget] plan'],
  ['text without spaces', '关于年度预算的通知', '预算', '关于年度[预算]的通知'],
  ['nothing without a match', 'Lease', 'water', 'Lease'],
])('highlights %s', (_subject, text, query, expected) => {
  expect(bracketMatches(splitByMatches(text, parseSearchWords(query)))).toBe(expected);
});

test.each([
  ['shortens the text around a match', 'A long preamble on budget and much more', '…on [budget] and…'],
  [
    'shortens the text between two matches',
    'Budget is far from the next budget',
    '[Budget] is…next [budget]',
  ],
  [
    'cuts text without spaces anywhere',
    '关于本单位明年的年度budget的通知和附件说明',
    '…明年的年度[budget]的通知和附…',
  ],
  ['keeps a short text whole', 'A budget', 'A [budget]'],
])('%s', (_rule, text, expected) => {
  expect(bracketMatches(shortenContext(splitByMatches(text, ['budget']), 5))).toBe(expected);
});
