import fc from 'fast-check';
import { allowedMinutes, durationStops } from './duration';

test('steps are one minute to 10, then five to 60', () => {
  expect(durationStops(false).join()).toBe('1,2,3,4,5');
  expect(durationStops(true).join()).toBe(
    '1,2,3,4,5,6,7,8,9,10,15,20,25,30,35,40,45,50,55,60',
  );
});

test('any stored length is clamped down to a stop of the plan', () => {
  expect([
    allowedMinutes(30, false),
    allowedMinutes(30, true),
    allowedMinutes(14, true),
  ]).toEqual([5, 30, 10]);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.boolean(),
      (minutes, pro) => {
        expect(durationStops(pro)).toContain(allowedMinutes(minutes, pro));
        expect(allowedMinutes(minutes, pro)).toBeLessThanOrEqual(minutes);
      },
    ),
  );
});
