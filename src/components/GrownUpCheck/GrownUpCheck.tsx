import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { poseProblem, submitAnswer } from '../../redux/thunks/gate';
import { ANSWER_DIGITS } from '../../rules/gate';
import { AppText } from '../AppText/AppText';
import { ParentPage } from '../ParentPage/ParentPage';
import { checkSheet } from './GrownUpCheck.styles';
import { NumberPad } from './NumberPad';
import { TriesNote } from './TriesNote';

interface Props {
  onPass(): void;
  onBack(): void;
  onKey?(): void;
  /** Shown above the problem. */
  children?: ReactNode;
}

export function GrownUpCheck({ onPass, onBack, onKey, children }: Props) {
  const styles = useSheet(checkSheet);
  const dispatch = useStoreDispatch();
  const { problem, tries } = useStoreSelector(state => state.gate);
  const [typed, setTyped] = useState('');
  useLayoutEffect(() => dispatch(poseProblem()), [dispatch]);

  function type(next: string) {
    onKey?.();
    setTyped(next.slice(0, ANSWER_DIGITS));
  }

  function submit() {
    type('');
    if (typed && dispatch(submitAnswer(Number(typed)))) {
      onPass();
    }
  }

  return (
    <ParentPage testID="gate" title="Grown-up check" onBack={onBack}>
      <View style={styles.check}>
        {children}
        <View style={styles.question}>
          <View style={styles.sum}>
            <AppText testID="gate-prompt" variant="figure">
              {problem && `${problem.left} × ${problem.right}`}
            </AppText>
            <AppText variant="figure" tone="muted">
              =
            </AppText>
            <View style={styles.answer}>
              <AppText
                testID="gate-answer"
                variant="figure"
                tone={typed ? 'accent' : 'muted'}
              >
                {typed || '?'}
              </AppText>
            </View>
          </View>
          <TriesNote tries={tries} />
        </View>
        <NumberPad
          disabled={tries.lockedUntil !== null}
          onDigit={digit => type(typed + digit)}
          onErase={() => type(typed.slice(0, -1))}
          onSubmit={submit}
        />
      </View>
    </ParentPage>
  );
}
