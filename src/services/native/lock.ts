import { Platform } from 'react-native';
import type { LockState } from '../LockState';
import { NativeLockState } from './specs/NativeLockState';

export const lock: LockState = {
  kind: Platform.OS === 'ios' ? 'guidedAccess' : 'appPinning',
  status: () =>
    NativeLockState.isLocked().then(
      locked => (locked ? 'on' : 'off'),
      () => 'unknown',
    ),
};
