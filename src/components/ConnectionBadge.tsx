import { STATE_LABELS } from '../services/connections/describeStatus';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import type { Tone } from '../theme';
import type { ConnectionStatus } from '@breachbell/companion';

type ConnectionState = ConnectionStatus['state'];

export const STATE_APPEARANCES: Record<
  ConnectionState,
  { tone: Tone; icon: IconName }
> = {
  disconnected: { tone: 'neutral', icon: 'pause-outline' },
  connecting: { tone: 'neutral', icon: 'sync-outline' },
  live: { tone: 'success', icon: 'pulse-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  rejected: { tone: 'danger', icon: 'key-outline' },
};

export function ConnectionBadge({ state }: { state: ConnectionState }) {
  return <Badge label={STATE_LABELS[state]} {...STATE_APPEARANCES[state]} />;
}
