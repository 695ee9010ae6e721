export interface Entitlement {
  isPro: boolean;
  kind: 'none' | 'subscription' | 'lifetime';
  /** Milliseconds since 1970, as is `lastVerifiedAt`. */
  expiresAt: number | null;
  lastVerifiedAt: number;
}
