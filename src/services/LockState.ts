export type LockKind = 'guidedAccess' | 'appPinning';
export type LockStatus = 'on' | 'off' | 'unknown';

/** The system's single-app lock. */
export interface LockState {
  readonly kind: LockKind;
  status(): Promise<LockStatus>;
}
