import { useCallback, useRef, useState } from 'react';

/**
 * State that a handler can change and read back at once. Two fingers can land
 * between renders, and each must see what the other did.
 */
export function useLatestState<T>(first: () => T) {
  const [state, setState] = useState(first);
  const latest = useRef(state);
  const update = useCallback((change: (before: T) => T) => {
    const before = latest.current;
    latest.current = change(before);
    setState(latest.current);
    return { before, after: latest.current };
  }, []);
  return [state, update] as const;
}
