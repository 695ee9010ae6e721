import { useEffect, useEffectEvent } from 'react';

/** Calls `action` after `ms`, unless that is null. A new `restart` value starts the wait again. */
export function useTimeout(
  action: () => void,
  ms: number | null,
  restart?: unknown,
) {
  const fire = useEffectEvent(action);
  useEffect(() => {
    if (ms !== null) {
      const timer = setTimeout(() => fire(), ms);
      return () => clearTimeout(timer);
    }
  }, [ms, restart]);
}
