import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { STATE_APPEARANCES } from '../../../components/ConnectionBadge';
import { PairingCheckButton } from '../../../components/PairingCheckButton';
import { StepList } from '../../../components/StepList';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { isCoveredByListener } from '../../../stores/readiness/senderChecks';
import { describeConnection } from '../describeConnection';
import type { LabeledAction } from '../../../components/Banner';
import type { ServerProps } from '../../../navigation/withServer';
import type { RejectionReason } from '@breachbell/companion';

const PAIRING_STEPS = [
  { title: 'Join this server', subtitle: 'Start Rust and connect to it' },
  { title: 'Pair it again', subtitle: 'Press Esc, then Rust+, then Pair' },
  {
    title: 'Come back here',
    subtitle: 'It reconnects and keeps your devices and History',
  },
];

export const ConnectionBanner = observer(function ConnectionBanner({
  server,
}: ServerProps) {
  const stores = useStores();
  const { connections, companion, servers } = stores;
  const navigation = useNavigation();
  const [isGuideRequested, setIsGuideRequested] = useState(false);
  const summary = connections.getSummary(server);
  const { state } = summary.status;
  const hasListener = isCoveredByListener(
    stores,
    summary.problems[0]?.reason ?? companion.rejection,
  );
  const historySource = connections.canReceiveAlarms(server) ? 'history' : null;
  const { title, message, rejection } = describeConnection(summary, {
    otherSource: hasListener ? 'listener' : historySource,
    lockedUntil: companion.lockedUntil,
    clock: useClock(),
  });

  const signInAction = {
    label: 'Sign in again',
    onPress: () => navigation.navigate('SignIn'),
  };
  const rejectionActions: Record<RejectionReason, LabeledAction> = {
    playerTokenRefused: {
      label: 'Show me how to re-pair',
      onPress: () => setIsGuideRequested(true),
    },
    playerBanned: {
      label: 'Check again',
      onPress: () => servers.clearRejection(server.id),
    },
    companionTokenExpired: signInAction,
    sessionRefused: signInAction,
    companionRefused: {
      label: 'Try again',
      onPress: () => stores.retryRejectedRequests(),
    },
    accountLocked: {
      label: 'Get alerts from your squad',
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Squad' }, { pop: true }),
    },
  };
  const isDisconnected = state === 'disconnected';
  const toggleAction = {
    label: isDisconnected ? 'Connect' : 'Disconnect',
    onPress: () => servers.setConnectionEnabled(server.id, isDisconnected),
  };
  const isGuideVisible = isGuideRequested && rejection === 'playerTokenRefused';
  const rejectionAction =
    rejection && !isGuideVisible ? rejectionActions[rejection] : undefined;
  return (
    <>
      <Banner
        {...STATE_APPEARANCES[state]}
        title={title}
        message={message}
        inlineAction={
          isDisconnected || state === 'rejected' ? undefined : toggleAction
        }
        primaryAction={isDisconnected ? toggleAction : rejectionAction}
      />
      {isGuideVisible && (
        <>
          <StepList steps={PAIRING_STEPS} />
          <PairingCheckButton />
        </>
      )}
    </>
  );
});
