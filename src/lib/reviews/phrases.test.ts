import { appendPhrase, suggestPhrases } from './phrases';

it.each([
  ['', 'Clear notes'],
  ['Calm ', 'Calm. Clear notes'],
  ['Well done!', 'Well done! Clear notes'],
])('appends a phrase to %j as a new sentence', (text, expectedText) => {
  expect(appendPhrase(text, 'Clear notes')).toBe(expectedText);
});

it('suggests a repeated phrase once', () => {
  expect(suggestPhrases(['Calm', 'Neat', 'calm'], '')).toEqual(['Calm', 'Neat']);
});

it('does not suggest a phrase that is already in the text', () => {
  expect(suggestPhrases(['Calm', 'Neat'], 'Very calm.')).toEqual(['Neat']);
});
