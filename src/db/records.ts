import * as v from 'valibot';
import { MINI_APP_IDS } from '../constants/miniApps';
import { PRO_MINUTES } from '../rules/duration';
import type { Gate } from '../rules/gate';
import type { Entitlement } from '../types/entitlement';
import type { Session } from '../types/session';
import type { Settings } from '../types/settings';
import { usageFactSchema } from '../types/usage';
import { storedRecord } from './record';

const between = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));

const settings = v.object({
  defaultDurationMin: v.pipe(v.number(), v.minValue(1)),
  soundsOn: v.boolean(),
  usageSharingOn: v.boolean(),
  enabledMiniApps: v.pipe(
    v.array(v.string()),
    v.transform(ids => MINI_APP_IDS.filter(id => ids.includes(id))),
    v.nonEmpty(),
  ),
  onboardingDone: v.boolean(),
});

const session = v.pipe(
  v.object({
    id: v.string(),
    startedAt: v.number(),
    durationSec: between(1, PRO_MINUTES * 60),
    remainingMs: between(0, Infinity),
    state: v.picklist(['running', 'paused', 'asleep']),
    lockActiveAtStart: v.boolean(),
  }),
  v.check(({ remainingMs, durationSec }) => remainingMs <= durationSec * 1000),
);

const gate = v.object({
  failCount: between(0, Infinity),
  lockedUntil: v.nullable(v.number()),
});

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  kind: v.picklist(['none', 'subscription', 'lifetime']),
  expiresAt: v.nullable(v.number()),
  lastVerifiedAt: v.number(),
});

const usage = v.object({
  installId: v.string(),
  events: v.array(
    v.intersect([
      usageFactSchema,
      v.object({
        id: v.string(),
        createdAt: v.string(),
        sent: v.literal(false),
      }),
    ]),
  ),
});

export type StoredUsage = v.InferOutput<typeof usage>;

/** Changing a shape means a new version and a migration: see docs/data.md. */
export const openRecords = () => ({
  settings: storedRecord<Settings>('settings', 1, settings),
  session: storedRecord<Session>('session', 1, session),
  handedOver: storedRecord('handedOver', 1, v.literal(true)),
  gate: storedRecord<Gate>('gate', 1, gate),
  entitlement: storedRecord<Entitlement>('entitlement', 1, entitlementSchema),
  usage: storedRecord<StoredUsage>('usage', 1, usage),
});

export type Records = ReturnType<typeof openRecords>;
