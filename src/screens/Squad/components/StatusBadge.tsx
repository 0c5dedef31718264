import { observer } from 'mobx-react-lite';
import { Badge } from '../../../components/Badge';
import { useStores } from '../../../hooks/useStores';
import type { BadgeProps } from '../../../components/Badge';

/** Has no colour while the status that it shows cannot be refreshed. */
export const StatusBadge = observer(function StatusBadge(badge: BadgeProps) {
  const isCurrent = useStores().backend.status === 'connected';
  return <Badge {...badge} tone={isCurrent ? badge.tone : 'neutral'} />;
});
