import { sessionOf } from '../../../test/unit/sessions';
import type { AppServices } from '../../services/AppServices';
import { playtimeEvent, selectSide } from '../slices/playtimeSlice';
import { makeStore } from '../store';
import { poseProblem, submitAnswer } from '../thunks/gate';
import { tickIfOverdue } from '../thunks/playtime';

// On iOS, setting the clock forward fires timers early, and setting it back holds them up.
jest.useFakeTimers();
const trueTime = jest.spyOn(performance, 'now');
beforeEach(() => {
  trueTime.mockReturnValue(0);
});
afterEach(() => jest.clearAllTimers());

test('a lockout lasts its 30 s whether timers fire early or are held up', async () => {
  const { dispatch, getState } = makeStore({} as AppServices);
  dispatch(poseProblem());
  [0, 0, 0].forEach(wrong => dispatch(submitAnswer(wrong)));
  await jest.advanceTimersByTimeAsync(31_000);
  expect(getState().gate.tries.lockedUntil).toBe(30_000);

  trueTime.mockReturnValue(30_000);
  dispatch(playtimeEvent({ type: 'resume', reason: 'background' }));
  await jest.advanceTimersByTimeAsync(0);
  expect(getState().gate.tries.lockedUntil).toBeNull();
});

test('with its timer held up, the battery catches up at the next touch', () => {
  const { dispatch, getState } = makeStore({} as AppServices);
  dispatch(playtimeEvent({ type: 'begin', session: sessionOf(60) }));
  trueTime.mockReturnValue(60_000);
  dispatch(tickIfOverdue());
  expect(selectSide(getState())).toBe('sleep');
});
