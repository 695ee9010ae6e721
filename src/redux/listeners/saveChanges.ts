import { saveSession } from '../../db/savedSession';
import { onOtherClock } from '../../rules/gate';
import { monotonicNow } from '../../utils/clock';
import { ignore } from '../../utils/promises';
import { triesChanged } from '../slices/gateSlice';
import { playtimeEvent } from '../slices/playtimeSlice';
import {
  selectSettings,
  settingsChanged,
  settingsSaveEnded,
} from '../slices/settingsSlice';
import type { Listen } from '../state';

/** What is in memory stays in force when a save fails. */
export function saveChanges(listen: Listen) {
  listen({
    actionCreator: playtimeEvent,
    effect(_, { getState, getOriginalState, extra }) {
      const { session } = getState().playtime;
      if (session && session !== getOriginalState().playtime.session) {
        saveSession(extra.records, session).catch(ignore);
      }
    },
  });

  listen({
    actionCreator: triesChanged,
    effect({ payload }, { extra }) {
      extra.records.gate
        .write(onOtherClock(payload, monotonicNow(), Date.now()))
        .catch(ignore);
    },
  });

  listen({
    actionCreator: settingsChanged,
    async effect(_, { getState, dispatch, extra }) {
      const saved = await extra.records.settings
        .write(selectSettings(getState()))
        .then(
          () => true,
          () => false,
        );
      dispatch(settingsSaveEnded({ saved }));
    },
  });
}
