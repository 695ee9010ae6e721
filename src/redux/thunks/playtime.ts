import uuid from 'react-native-uuid';
import { saveHandOver } from '../../db/savedSession';
import { allowedMinutes } from '../../rules/duration';
import { tickIsOverdue } from '../../rules/playtime';
import type { LockStatus } from '../../services/LockState';
import type { Session } from '../../types/session';
import { monotonicNow } from '../../utils/clock';
import { ignore } from '../../utils/promises';
import { entitlementJudged, selectPro } from '../slices/entitlementSlice';
import { playtimeEvent } from '../slices/playtimeSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { Thunk } from '../state';

export const readLock =
  (): Thunk<Promise<LockStatus>> =>
  (_dispatch, _getState, { lock }) =>
    lock.status().catch(() => 'unknown');

/** Before the hand-over, so that the child never meets a system prompt. */
export const askForCameraIfNeeded =
  (): Thunk<Promise<void>> =>
  async (_, getState, { camera }) => {
    if (selectSettings(getState()).enabledMiniApps.includes('camera')) {
      await camera
        .access()
        .then(access => (access === 'unasked' ? camera.ask() : undefined))
        .catch(ignore);
    }
  };

/** Rejects, and hands nothing over, if the session cannot be saved. */
export const startPlaytime =
  (wantedMinutes: number, locked: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState, { records, usage }) => {
    dispatch(entitlementJudged());
    const minutes = allowedMinutes(wantedMinutes, selectPro(getState()));
    const session: Session = {
      id: uuid.v4(),
      startedAt: Date.now(),
      durationSec: minutes * 60,
      remainingMs: minutes * 60_000,
      state: 'running',
      lockActiveAtStart: locked,
    };
    await saveHandOver(records, session);
    dispatch(playtimeEvent({ type: 'begin', session }));
    usage.add({ name: 'playtime_started', props: { minutes, locked } });
  };

/** Setting the clock back holds up timers on iOS. A child who plays on is charged all the same. */
export const tickIfOverdue = (): Thunk => (dispatch, getState) => {
  if (tickIsOverdue(getState().playtime, monotonicNow())) {
    dispatch(playtimeEvent({ type: 'tick' }));
  }
};
