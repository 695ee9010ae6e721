import * as v from '@badrap/valita';
import { MINI_APP_IDS } from '../constants/miniApps';
import { PRO_MINUTES } from '../rules/duration';
import type { Gate } from '../rules/gate';
import type { Entitlement } from '../types/entitlement';
import type { Session } from '../types/session';
import type { Settings } from '../types/settings';
import { usageFactSchema } from '../types/usage';
import { between, conform, oneOf } from '../utils/schema';
import { storedRecord } from './record';

const settings = v.object({
  defaultDurationMin: between(1, Infinity),
  soundsOn: v.boolean(),
  usageSharingOn: v.boolean(),
  enabledMiniApps: v
    .array(v.string())
    .map(ids => MINI_APP_IDS.filter(id => ids.includes(id)))
    .assert(ids => ids.length > 0),
  onboardingDone: v.boolean(),
});

const session = v
  .object({
    id: v.string(),
    startedAt: v.number(),
    durationSec: between(1, PRO_MINUTES * 60),
    remainingMs: between(0, Infinity),
    state: oneOf(['running', 'paused', 'asleep']),
    lockActiveAtStart: v.boolean(),
  })
  .assert(({ remainingMs, durationSec }) => remainingMs <= durationSec * 1000);

const gate = v.object({
  failCount: between(0, Infinity),
  lockedUntil: v.number().nullable(),
});

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  kind: oneOf(['none', 'subscription', 'lifetime']),
  expiresAt: v.number().nullable(),
  lastVerifiedAt: v.number(),
});

const queueStamp = v.object({
  id: v.string(),
  createdAt: v.string(),
  sent: v.literal(false),
});

const usage = v.object({
  installId: v.string(),
  events: v.array(
    v.unknown().map(event => ({
      ...conform(usageFactSchema, event),
      ...conform(queueStamp, event),
    })),
  ),
});

export type StoredUsage = v.Infer<typeof usage>;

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
