import { formatFileSize, toSafeFileName } from './local-file';

it.each([
  ['शोध प्रबंध.pdf', 'शोध प्रबंध.pdf'],
  ['../a:b?.pdf', '.._a_b_.pdf'],
  [`${'श'.repeat(150)}.pdf`, `${'श'.repeat(78)}.pdf`],
])('makes a safe file name of %s', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

it.each([
  [15, '1 KB'],
  [860_160, '840 KB'],
  [1_258_291, '1.2 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
