import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { PillButton } from '../../components/Buttons/PillButton';
import { DurationSlider } from '../../components/DurationSlider/DurationSlider';
import { Notice } from '../../components/Notice/Notice';
import {
  NotStartedNotice,
  UnsavedSettingsNotice,
} from '../../components/Notice/StorageNotices';
import { HeroPage } from '../../components/ParentPage/HeroPage';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useLockStatus } from '../../hooks/usePhoneStatus';
import { useServices } from '../../hooks/useServices';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { selectPro } from '../../redux/slices/entitlementSlice';
import {
  selectSettings,
  selectUnsaved,
} from '../../redux/slices/settingsSlice';
import {
  askForCameraIfNeeded,
  readLock,
  startPlaytime,
} from '../../redux/thunks/playtime';
import { allowedMinutes } from '../../rules/duration';
import type { ParentScreenProps } from '../../types/routes';
import { LOCK_GUIDES } from '../LockGuide/lockGuides';
import { HomeHero } from './components/HomeHero';

export function HomeScreen({ navigation }: ParentScreenProps<'Home'>) {
  const dispatch = useStoreDispatch();
  const { defaultDurationMin } = useStoreSelector(selectSettings);
  const unsaved = useStoreSelector(selectUnsaved);
  const pro = useStoreSelector(selectPro);
  const lockName = LOCK_GUIDES[useServices().lock.kind].name;
  const locked = useLockStatus() === 'on';
  const { run, failed } = useOneAtATime();

  // A choice made here is for this playtime only, and gives way to a new default.
  const [choice, setChoice] = useState<{
    minutes: number;
    over: number;
  } | null>(null);
  const minutes = allowedMinutes(
    choice?.over === defaultDurationMin ? choice.minutes : defaultDurationMin,
    pro,
  );

  async function start() {
    await dispatch(askForCameraIfNeeded());
    if ((await dispatch(readLock())) === 'on') {
      await dispatch(startPlaytime(minutes, true));
    } else {
      navigation.navigate('LockGuide', { minutes });
    }
  }

  return (
    <HeroPage
      testID="home-screen"
      hero={<HomeHero onSettings={() => navigation.navigate('SettingsGate')} />}
      card={
        <DurationSlider
          name="duration"
          label="Playtime"
          minutes={minutes}
          onChange={next =>
            setChoice({ minutes: next, over: defaultDurationMin })
          }
          onLockedStop={() =>
            navigation.navigate('Paywall', { checked: false })
          }
        />
      }
      footer={
        <>
          {failed && <NotStartedNotice />}
          <PillButton
            testID="start-playtime"
            label="Start playtime"
            icon={Play}
            onPress={() => run(start)}
          />
        </>
      }
    >
      {unsaved && <UnsavedSettingsNotice />}
      <Notice
        testID="lock-tile"
        role="note"
        icon={LockKeyhole}
        tint={locked ? 'green' : 'amber'}
        title={
          locked ? `${lockName} is on` : 'Lock the app before you hand over'
        }
      >
        {locked
          ? 'Your child stays inside Tuckaphone.'
          : 'Tap Start playtime and we will show you how.'}
      </Notice>
      <Notice role="note" icon={Pointer} tint="violet" title="To get back here">
        Hold the top right corner with one finger for 3 seconds.
      </Notice>
    </HeroPage>
  );
}
