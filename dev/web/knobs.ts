import { SINK_MOODS } from '../local/localSink';
import { STORE_MOODS } from '../local/localStore';

/** What a browser lacks. The first choice is that of a fresh install. */
export const KNOBS = {
  lock: { label: 'Single-app lock', choices: ['off', 'on', 'unknown'] },
  lockKind: { label: 'Kind of lock', choices: ['guidedAccess', 'appPinning'] },
  storage: { label: 'Storage', choices: ['plenty', 'low'] },
  store: { label: 'Store', choices: STORE_MOODS },
  sink: { label: 'Usage sink', choices: SINK_MOODS },
} as const;

export type KnobName = keyof typeof KNOBS;
export type KnobValues = {
  [Name in KnobName]: (typeof KNOBS)[Name]['choices'][number];
};

export const knobKey = (name: string) => `dev.${name}`;

export const knob = <Name extends KnobName>(name: Name) =>
  (localStorage.getItem(knobKey(name)) ??
    KNOBS[name].choices[0]) as KnobValues[Name];
