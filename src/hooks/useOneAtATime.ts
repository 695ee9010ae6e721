import { useRef, useState } from 'react';

/** Runs a job unless the last one is still running, so that a double tap acts once. */
export function useOneAtATime() {
  const running = useRef(false);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function run(job: () => Promise<unknown>) {
    if (running.current) {
      return;
    }
    running.current = true;
    setStatus('busy');
    try {
      await job();
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      running.current = false;
    }
  }

  return { run, busy: status === 'busy', failed: status === 'failed' };
}
