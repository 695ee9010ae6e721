export function deferred<T = void>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>(done => (resolve = done));
  return { promise, resolve };
}

/** Lets every promise that can settle do so. Needs Jest's fake timers. */
export const settled = () => jest.advanceTimersByTimeAsync(0);
