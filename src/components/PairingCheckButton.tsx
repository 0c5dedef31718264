import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useClock } from '../hooks/useClock';
import { useRequest } from '../hooks/useRequest';
import { useStores } from '../hooks/useStores';
import { describeProblem } from '../services/connections/describeStatus';
import { SECOND_MS } from '../utils/durations';
import { formatDuration } from '../utils/formatTime';
import { Button } from './Button';
import { Hint } from './Hint';
import type { HistoryReadResult } from '../services/push/CompanionPushChannel';

const RESULT_DURATION_MS = 30 * SECOND_MS;

const CheckResult = observer(function CheckResult(props: {
  result: HistoryReadResult;
}) {
  const { companion, companionChannel } = useStores();
  const clock = useClock(SECOND_MS);
  const lastRead = companionChannel?.lastRead;
  // A timer can fire slightly before its time.
  const hasDeferredReadEnded =
    props.result.type === 'deferred' &&
    lastRead &&
    lastRead.endedAt > props.result.readAt - SECOND_MS;
  const result = hasDeferredReadEnded ? lastRead : props.result;

  if (result.type === 'deferred') {
    const delayMs = result.readAt - clock.currentTime;
    const time = delayMs < SECOND_MS ? 'now' : `in ${formatDuration(delayMs)}`;
    return (
      <Hint
        text={`Facepunch limits how often apps may ask. Checking ${time}.`}
      />
    );
  }
  const { rejection, lockedUntil } = companion;
  const texts = {
    completed: 'Checked just now. New requests open by themselves.',
    failed: "Can't reach Facepunch. Check your connection.",
    rejected:
      rejection && describeProblem(rejection, lockedUntil, clock).message,
  };
  const text = texts[result.type];
  const isRecent = clock.currentTime - result.endedAt < RESULT_DURATION_MS;
  return isRecent && text !== null && <Hint text={text} />;
});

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
      {result && <CheckResult result={result} />}
    </>
  );
}
