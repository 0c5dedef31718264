import { useRef, useState } from 'react';
import { describeBackendError } from '../services/api/describeBackendError';

/** Tracks a request that the player started, and words its failure. */
export function useRequest() {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A double tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeBackendError(error));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { runRequest, isPending, errorMessage };
}
