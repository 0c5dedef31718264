import { RAID_RESPONSE_LABELS } from '../../services/alerts/raidResponseLabels';
import { isRaidActive } from '../../services/alerts/raidRules';
import { formatCount } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import type { BadgeProps } from '../../components/Badge';
import type { Raid } from '../../types/raid';
import type { Clock } from '../../utils/formatTime';

export function describeRaidSize(raid: Raid): string {
  const alarms = formatCount(raid.alarmCount, 'alarm');
  return raid.alarmCount > 1
    ? `${alarms} in ${formatDuration(raid.lastAlarmAt - raid.startedAt)}`
    : alarms;
}

export function getRaidBadge(raid: Raid, clock: Clock): BadgeProps | null {
  const response = raid.response;
  if (response === 'confirmed') {
    return { label: 'Confirmed', tone: 'danger' };
  }
  if (response) {
    return { label: RAID_RESPONSE_LABELS[response], tone: 'warning' };
  }
  return isRaidActive(raid, clock.currentTime)
    ? { label: 'Active', tone: 'danger' }
    : null;
}
