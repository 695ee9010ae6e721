import { lockoutLeft, OPEN_GATE } from '../../rules/gate';
import { msToNextTick } from '../../rules/playtime';
import { monotonicNow } from '../../utils/clock';
import { triesChanged } from '../slices/gateSlice';
import { playtimeEvent } from '../slices/playtimeSlice';
import type { Listen } from '../state';

/** The battery's tick and the end of a lockout. Neither depends on any screen. */
export function keepTimers(listen: Listen) {
  listen({
    actionCreator: playtimeEvent,
    async effect(_, api) {
      api.cancelActiveListeners();
      const { session } = api.getState().playtime;
      if (session?.state === 'running') {
        await api.delay(msToNextTick(session));
        api.dispatch(playtimeEvent({ type: 'tick' }));
      }
    },
  });

  listen({
    actionCreator: triesChanged,
    async effect({ payload: tries }, api) {
      api.cancelActiveListeners();
      if (tries.lockedUntil !== null) {
        await api.delay(lockoutLeft(tries, monotonicNow()));
        api.dispatch(triesChanged(OPEN_GATE));
      }
    },
  });
}
