import {
  afterWrongAnswer,
  answerTo,
  nextProblem,
  OPEN_GATE,
} from '../../rules/gate';
import { monotonicNow } from '../../utils/clock';
import { problemPosed, triesChanged } from '../slices/gateSlice';
import type { Thunk } from '../state';

export const poseProblem = (): Thunk => (dispatch, getState) => {
  dispatch(problemPosed(nextProblem(getState().gate.problem, Math.random)));
};

/** Whether the answer passes the check. */
export const submitAnswer =
  (answer: number): Thunk<boolean> =>
  (dispatch, getState) => {
    const { tries, problem } = getState().gate;
    if (!problem || tries.lockedUntil !== null) {
      return false;
    }
    if (answer === answerTo(problem)) {
      dispatch(triesChanged(OPEN_GATE));
      return true;
    }
    dispatch(triesChanged(afterWrongAnswer(tries, monotonicNow())));
    dispatch(poseProblem());
    return false;
  };
