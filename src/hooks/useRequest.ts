import { useState } from 'react';
import { describeBackendError } from '../services/api/describeBackendError';

/** Tracks a request that the player started, and words its failure. */
export function useRequest() {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeBackendError(error));
    } finally {
      setIsPending(false);
    }
  }

  return { runRequest, isPending, errorMessage };
}
