import { STATUS_LABELS } from '../stores/map/mapItems';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import type { MemberStatus, TeamMember } from '../stores/map/TeamStore';
import type { Tone } from '../theme';

const STATUS_APPEARANCES: Record<MemberStatus, { tone: Tone; icon: IconName }> =
  {
    online: { tone: 'success', icon: 'pulse-outline' },
    dead: { tone: 'danger', icon: 'skull-outline' },
    offline: { tone: 'neutral', icon: 'moon-outline' },
  };

interface MemberBadgeProps {
  member: TeamMember;
  /** A cached status is drawn without colour. */
  isLive: boolean;
}

export function MemberBadge({ member: { status }, isLive }: MemberBadgeProps) {
  const { tone, icon } = STATUS_APPEARANCES[status];
  return (
    <Badge
      label={STATUS_LABELS[status]}
      icon={icon}
      tone={isLive ? tone : 'neutral'}
    />
  );
}
