import { grantsPro, NO_ENTITLEMENT } from './entitlement';

const DAY = 86_400_000;
const VERIFIED = 1000 * DAY;

test.each([
  ['subscription', 7 * DAY, true],
  ['subscription', 7 * DAY + 1, false],
  ['subscription', -DAY, true],
  ['subscription', -365 * DAY, false],
  ['lifetime', 900 * DAY, true],
] as const)('a %s verified %i ms ago: %s', (kind, age, pro) => {
  expect(
    grantsPro(
      { isPro: true, kind, expiresAt: null, lastVerifiedAt: VERIFIED },
      VERIFIED + age,
    ),
  ).toBe(pro);
});

test('a refunded lifetime purchase is not Pro', () => {
  expect(grantsPro({ ...NO_ENTITLEMENT, kind: 'lifetime' }, 0)).toBe(false);
});
