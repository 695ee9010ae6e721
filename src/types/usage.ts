import * as v from '@badrap/valita';
import { MINI_APP_IDS } from '../constants/miniApps';
import { oneOf } from '../utils/schema';

const fact = <Name extends string, Props extends Record<string, v.Type>>(
  name: Name,
  props: Props,
) => v.object({ name: v.literal(name), props: v.object(props) });

/** Everything that can be shared. No field takes free text. */
export const USAGE_FACTS = [
  fact('app_opened', {}),
  fact('playtime_started', { minutes: v.number(), locked: v.boolean() }),
  fact('playtime_finished', {
    ending: oneOf(['battery', 'sleep_now', 'ended_early']),
  }),
  fact('mini_app_opened', { miniApp: oneOf(MINI_APP_IDS) }),
  fact('paywall_opened', {}),
  fact('purchase_finished', {
    outcome: oneOf(['success', 'cancelled', 'error']),
  }),
];

export const usageFactSchema = v.union(...USAGE_FACTS);

export type UsageFact = v.Infer<typeof usageFactSchema>;
