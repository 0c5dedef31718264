import { useState } from 'react';
import { useRequest } from '../hooks/useRequest';
import { useStores } from '../hooks/useStores';
import { SECOND_MS } from '../utils/durations';
import { formatDuration } from '../utils/formatTime';
import { Button } from './Button';
import { Hint } from './Hint';
import type { HistoryReadResult } from '../services/push/CompanionPushChannel';

function describeResult(result: HistoryReadResult): string {
  switch (result.type) {
    case 'completed':
      return 'Checked just now. New requests open by themselves.';
    case 'deferred':
      return `Facepunch limits how often apps may ask. Checking in ${formatDuration(result.delayMs + SECOND_MS)}.`;
    case 'failed':
      return "Can't reach Facepunch. Check your connection.";
    case 'rejected':
      return "Facepunch isn't accepting your sign-in right now.";
  }
}

/** Reads the notification history ahead of its interval. */
export function PairingCheckButton() {
  const { companionChannel, pairings } = useStores();
  const { runRequest, isPending } = useRequest();
  const [result, setResult] = useState<HistoryReadResult | null>(null);
  if (!companionChannel) {
    return null;
  }
  const checkForRequests = async () => {
    pairings.setPostponed(false);
    setResult(await companionChannel.requestRead());
  };
  return (
    <>
      <Button
        label="Check for pairing requests"
        variant="secondary"
        icon="refresh-outline"
        isBusy={isPending}
        onPress={() => runRequest(checkForRequests)}
      />
      {result && <Hint text={describeResult(result)} />}
    </>
  );
}
