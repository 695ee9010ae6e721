import { name } from '../../app.json';
import { startPhone } from './fakes/phone';
import type { OS } from './fakes/platform';

const SCREEN = { x: 0, y: 0, width: 390, height: 700 };

/** Runs an entry file on a fake phone, and mounts what it registers. Needs fake timers. */
export async function launch(os: OS, loadEntry: () => void) {
  const phone = startPhone(os);
  const { act, fireEvent, renderAsync } = phone.testing;
  const { AppRegistry, DeviceEventEmitter } = phone.reactNative;

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntry();
  const Registered = register.mock.calls.find(([key]) => key === name)?.[1]();
  if (!Registered) {
    throw new Error(`The entry did not register ${name}`);
  }
  const view = await renderAsync(<Registered />);

  // The test renderer lays nothing out, and child screens wait for their size.
  const measured = new WeakSet<object>();
  async function layOut() {
    const waiting = view.root.findAll(
      (node: typeof view.root) =>
        typeof node.type === 'string' &&
        node.props.onLayout &&
        !measured.has(node),
    );
    for (const node of waiting) {
      measured.add(node);
      await act(async () =>
        node.props.onLayout({ nativeEvent: { layout: SCREEN } }),
      );
    }
    if (waiting.length > 0) {
      await layOut();
    }
  }

  async function wait(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }
    await layOut();
  }

  await wait(1);
  return {
    ...phone,
    view,
    wait,
    shows: (testID: string) => view.queryByTestId(testID) !== null,
    /** A parent's control. */
    async press(testID: string) {
      await act(async () => fireEvent.press(view.getByTestId(testID)));
      await wait(1);
    },
    /** A child's control, by its accessibility action. */
    async activate(testID: string) {
      const { onAccessibilityAction } = view.getByTestId(testID).props;
      await act(async () =>
        onAccessibilityAction({ nativeEvent: { actionName: 'activate' } }),
      );
      await wait(1);
    },
    /** An event as React Native's native side sends it. */
    emit: (event: string, payload?: unknown) =>
      act(async () => DeviceEventEmitter.emit(event, payload)),
  };
}

export type RunningApp = Awaited<ReturnType<typeof launch>>;
