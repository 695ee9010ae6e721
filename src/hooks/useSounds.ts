import { useEffect, useState } from 'react';
import type { SoundName } from '../constants/sounds';
import { selectRunning } from '../redux/slices/playtimeSlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { soundBank } from '../services/soundBank';
import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

/** A mini-app's only way to make a sound: muting, pausing, sleep and leaving all close it. */
export function useSounds(effects: readonly SoundName[] = []) {
  const { sound } = useServices();
  const [bank] = useState(() => soundBank(sound, effects));
  const audible = useStoreSelector(
    state => selectSettings(state).soundsOn && selectRunning(state),
  );
  useEffect(() => {
    if (audible) {
      bank.open();
      return bank.close;
    }
  }, [bank, audible]);
  return bank;
}
