import { createAction } from '@reduxjs/toolkit';
import { isAwake } from '../../rules/playtime';
import { mayShareUsage } from '../../rules/settings';
import type { UsageFact } from '../../types/usage';
import { playtimeEvent } from '../slices/playtimeSlice';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';
import type { Listen } from '../state';

export const usageNoted = createAction<UsageFact>('usage/noted');
export const connectionChanged = createAction<{ online: boolean }>(
  'usage/connectionChanged',
);

const GROWN_UP_ENDINGS = { sleepNow: 'sleep_now', end: 'ended_early' } as const;

export function followUsage(listen: Listen) {
  listen({
    actionCreator: usageNoted,
    effect: ({ payload }, { extra }) => extra.usage.add(payload),
  });

  listen({
    actionCreator: connectionChanged,
    effect: ({ payload }, { extra }) => extra.usage.setOnline(payload.online),
  });

  listen({
    actionCreator: settingsChanged,
    effect: (_, { getState, extra }) =>
      extra.usage.setSharing(mayShareUsage(selectSettings(getState()))),
  });

  listen({
    actionCreator: playtimeEvent,
    effect({ payload }, { getState, getOriginalState, extra }) {
      if (
        isAwake(getOriginalState().playtime.session) &&
        !isAwake(getState().playtime.session)
      ) {
        const { type } = payload.event;
        const ending =
          type === 'sleepNow' || type === 'end'
            ? GROWN_UP_ENDINGS[type]
            : 'battery';
        extra.usage.add({ name: 'playtime_finished', props: { ending } });
      }
    },
  });
}
