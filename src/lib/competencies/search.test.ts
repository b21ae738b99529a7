import { findSimilarItems } from './search';

const ITEMS = [
  'Appendectomy',
  'Hydrocele surgery',
  'Hernia surgery',
  'CVP line',
  'External haemorrhage control',
].map((title) => ({ title, code: '' }));

it.each([
  ['appendicectomy', ['Appendectomy']],
  ['Hernioplasty', ['Hernia surgery']],
  ['central line', ['CVP line']],
  ['hemorrhage', ['External haemorrhage control']],
  ['inguinal hernia surgery', ['Hernia surgery', 'Hydrocele surgery']],
  ['I&D', []],
])('finds the items similar to “%s”', (text, expectedTitles) => {
  expect(findSimilarItems(ITEMS, text).map(({ title }) => title)).toEqual(expectedTitles);
});
