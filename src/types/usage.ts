import * as v from 'valibot';
import { MINI_APP_IDS } from '../constants/miniApps';

const fact = <Name extends string, Props extends v.ObjectEntries>(
  name: Name,
  props: Props,
) => v.object({ name: v.literal(name), props: v.object(props) });

/**
 * Everything that can be shared. No field takes free text, and parsing drops
 * any field that is not listed.
 */
export const usageFactSchema = v.variant('name', [
  fact('app_opened', {}),
  fact('playtime_started', { minutes: v.number(), locked: v.boolean() }),
  fact('playtime_finished', {
    ending: v.picklist(['battery', 'sleep_now', 'ended_early']),
  }),
  fact('mini_app_opened', { miniApp: v.picklist(MINI_APP_IDS) }),
  fact('paywall_opened', {}),
  fact('purchase_finished', {
    outcome: v.picklist(['success', 'cancelled', 'error']),
  }),
]);

export type UsageFact = v.InferOutput<typeof usageFactSchema>;
