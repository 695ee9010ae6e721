import type { Entitlement } from '../types/entitlement';

const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT: Entitlement = {
  isPro: false,
  kind: 'none',
  expiresAt: null,
  lastVerifiedAt: 0,
};

/**
 * `expiresAt` is not consulted: a subscription may have renewed while offline.
 * The grace runs both ways, so a clock set far back does not keep Pro for ever.
 */
export const grantsPro = (entitlement: Entitlement, now: number) =>
  entitlement.isPro &&
  (entitlement.kind === 'lifetime' ||
    Math.abs(now - entitlement.lastVerifiedAt) <= OFFLINE_GRACE_MS);
