import { useReducer } from 'react';
import { useTimeout } from '../../hooks/useTimeout';
import { lockoutLeft, TRIES, type Gate } from '../../rules/gate';
import { monotonicNow } from '../../utils/clock';
import { AppText } from '../AppText/AppText';

export function TriesNote({ tries }: { tries: Gate }) {
  const [renders, renderAgain] = useReducer((count: number) => count + 1, 0);
  const lockedOut = tries.lockedUntil !== null;
  useTimeout(renderAgain, lockedOut ? 1000 : null, renders);

  function words() {
    if (lockedOut) {
      const seconds = Math.ceil(lockoutLeft(tries, monotonicNow()) / 1000);
      return `Too many tries. Try again in ${seconds} s.`;
    }
    const left = TRIES - tries.failCount;
    return left === TRIES
      ? 'Tap the answer, then the tick.'
      : `Not quite. ${left} ${left === 1 ? 'try' : 'tries'} left.`;
  }

  return (
    <AppText
      testID="gate-note"
      centred
      tone={tries.failCount > 0 ? 'amber' : 'muted'}
    >
      {words()}
    </AppText>
  );
}
