import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { STATE_APPEARANCES } from '../../../components/ConnectionBadge';
import { PairingCheckButton } from '../../../components/PairingCheckButton';
import { StepList } from '../../../components/StepList';
import { useStores } from '../../../hooks/useStores';
import {
  PROBLEM_DESCRIPTIONS,
  STATE_LABELS,
} from '../../../services/connections/describeStatus';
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

function RejectionBanner({ reason }: { reason: RejectionReason }) {
  const stores = useStores();
  const navigation = useNavigation();
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const signInAction = {
    label: 'Sign in again',
    onPress: () => navigation.navigate('SignIn'),
  };
  const actions: Record<RejectionReason, LabeledAction> = {
    playerTokenRefused: {
      label: 'Show me how to re-pair',
      onPress: () => setIsGuideVisible(true),
    },
    companionTokenExpired: signInAction,
    sessionRefused: signInAction,
    companionRefused: {
      label: 'Try again',
      onPress: () => stores.retryRejectedRequests(),
    },
    accountLocked: {
      label: 'Get alerts from your squad',
      onPress: () => navigation.navigate('Squad'),
    },
  };
  return (
    <>
      <Banner
        {...STATE_APPEARANCES.rejected}
        {...PROBLEM_DESCRIPTIONS[reason]}
        primaryAction={isGuideVisible ? undefined : actions[reason]}
      />
      {isGuideVisible && (
        <>
          <StepList steps={PAIRING_STEPS} />
          <PairingCheckButton />
        </>
      )}
    </>
  );
}

export const ConnectionBanner = observer(function ConnectionBanner({
  server,
}: ServerProps) {
  const { connections, servers } = useStores();
  const status = connections.getStatus(server);
  if (status.state === 'rejected') {
    return <RejectionBanner key={status.reason} reason={status.reason} />;
  }
  if (status.state === 'disconnected') {
    return (
      <Banner
        {...STATE_APPEARANCES.disconnected}
        title={STATE_LABELS.disconnected}
        message="Alarms can arrive up to 2 minutes late."
        primaryAction={{
          label: 'Connect',
          onPress: () => servers.setConnectionEnabled(server.id, true),
        }}
      />
    );
  }
  return (
    <Banner
      {...STATE_APPEARANCES[status.state]}
      title={STATE_LABELS[status.state]}
      message={
        status.state === 'offline'
          ? PROBLEM_DESCRIPTIONS[status.reason].message
          : undefined
      }
      inlineAction={{
        label: 'Disconnect',
        onPress: () => servers.setConnectionEnabled(server.id, false),
      }}
    />
  );
});
