import { formatLength, formatSize } from './format';

test('lengths read as a phone shows them', () => {
  expect([0.1, 59.9, 180.4, 362.767].map(formatLength)).toEqual([
    '0:01',
    '0:59',
    '3:00',
    '6:02',
  ]);
});

test('a byte over the limit does not read as the limit', () => {
  expect([0, 200_000_000, 200_000_001, 2.5e9].map(formatSize)).toEqual([
    '0 MB',
    '200 MB',
    '200.1 MB',
    '2.5 GB',
  ]);
});
