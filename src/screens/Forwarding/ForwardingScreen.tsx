import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { StackHeader } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { ScrollScreen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useFocusInterval } from '../../hooks/useFocusInterval';
import { useStores } from '../../hooks/useStores';
import { SECOND_MS } from '../../utils/durations';
import { ForwardingForm } from './components/ForwardingForm';
import { ForwardingStatus } from './components/ForwardingStatus';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

export const ForwardingScreen = observer(function ForwardingScreen() {
  const { forwarding } = useStores();
  useFocusInterval(
    useCallback(() => forwarding.refreshState(), [forwarding]),
    REFRESH_INTERVAL_MS,
  );
  return (
    <ScrollScreen header={<StackHeader title="Forward raids" />}>
      <Typography color="textSecondary">
        Your raids and your squad's can also go to one web address: a chat for a
        teammate without the app, or a second way to reach your phone.
      </Typography>
      {forwarding.host === null ? (
        <ForwardingForm />
      ) : (
        <ForwardingStatus host={forwarding.host} />
      )}
      <Hint text="A message goes out when a raid starts and when another alarm joins it, at most once a minute. With this phone off, that works for your alert link, your squad's alarms and servers that Breachbell's service connects to." />
    </ScrollScreen>
  );
});
