import { isAnyOf } from '@reduxjs/toolkit';
import { lockoutLeft, OPEN_GATE } from '../../rules/gate';
import { msToNextTick } from '../../rules/playtime';
import { monotonicNow } from '../../utils/clock';
import { triesChanged } from '../slices/gateSlice';
import { playtimeEvent } from '../slices/playtimeSlice';
import type { Listen } from '../state';

/**
 * The battery's tick and the end of a lockout. On iOS a timer follows the wall
 * clock, so it only prompts a look at the monotonic one, and is set afresh at
 * every event.
 */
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
    matcher: isAnyOf(triesChanged, playtimeEvent),
    async effect(_, api) {
      api.cancelActiveListeners();
      const { tries } = api.getState().gate;
      const left = () => Math.ceil(lockoutLeft(tries, monotonicNow()));
      if (tries.lockedUntil !== null) {
        do {
          await api.delay(left());
        } while (left() > 0);
        api.dispatch(triesChanged(OPEN_GATE));
      }
    },
  });
}
