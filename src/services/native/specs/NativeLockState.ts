import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isLocked(): Promise<boolean>;
}

export const NativeLockState =
  TurboModuleRegistry.getEnforcing<Spec>('LockState');
