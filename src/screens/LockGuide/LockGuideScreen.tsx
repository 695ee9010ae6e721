import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { PillButton } from '../../components/Buttons/PillButton';
import { Dialog } from '../../components/Dialog/Dialog';
import { Notice } from '../../components/Notice/Notice';
import { NotStartedNotice } from '../../components/Notice/StorageNotices';
import { ParentPage } from '../../components/ParentPage/ParentPage';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useServices } from '../../hooks/useServices';
import { useStoreDispatch } from '../../hooks/useStore';
import { readLock, startPlaytime } from '../../redux/thunks/playtime';
import type { LockStatus } from '../../services/LockState';
import type { ParentScreenProps } from '../../types/routes';
import { LockSteps } from './components/LockSteps';
import { LOCK_GUIDES } from './lockGuides';

export function LockGuideScreen({
  navigation,
  route,
}: ParentScreenProps<'LockGuide'>) {
  const dispatch = useStoreDispatch();
  const { name, steps } = LOCK_GUIDES[useServices().lock.kind];
  const [found, setFound] = useState<LockStatus | null>(null);
  const [warning, setWarning] = useState(false);
  const { run, busy, failed } = useOneAtATime();
  const start = (locked: boolean) =>
    dispatch(startPlaytime(route.params.minutes, locked));

  async function check() {
    const status = await dispatch(readLock());
    setFound(status);
    if (status === 'on') {
      await start(true);
    }
  }

  function startUnlocked() {
    setWarning(false);
    run(() => start(false));
  }

  return (
    <ParentPage
      testID="lock-guide"
      title="Lock the app"
      onBack={navigation.goBack}
      footer={
        <>
          {failed && <NotStartedNotice />}
          {!failed && found && found !== 'on' && (
            <Notice testID="lock-result">
              {found === 'off'
                ? `${name} is not on yet.`
                : 'This phone did not say whether the lock is on.'}
            </Notice>
          )}
          <PillButton
            testID="check-lock"
            label="Check lock"
            icon={LockKeyhole}
            onPress={() => run(check)}
          />
          <PillButton
            testID="continue-without-lock"
            look="bare"
            label="Continue without lock"
            onPress={() => setWarning(true)}
          />
        </>
      }
    >
      <LockSteps steps={steps} />
      {warning && (
        <Dialog
          title="Play without the lock?"
          message="Your child can leave Tuckaphone and reach the rest of your phone, including calls, messages and other apps. Please stay close."
          confirm={{
            label: 'Start anyway',
            look: 'filled',
            busy,
            onPress: startUnlocked,
          }}
          cancelLabel="Go back"
          onCancel={() => setWarning(false)}
        />
      )}
    </ParentPage>
  );
}
