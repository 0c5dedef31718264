import { formatCount } from '../../utils/formatText';
import type { Coverage } from '../../stores/readiness/ReadinessCheck';

const MAX_NAMED_SERVERS = 2;

/** "3 alarms on Ironwood EU Main and Saltflats Monthly". */
export function describeCoverage(coverages: readonly Coverage[]): string {
  const alarmCount = coverages.reduce((sum, item) => sum + item.alarmCount, 0);
  const servers =
    coverages.length > MAX_NAMED_SERVERS
      ? formatCount(coverages.length, 'server')
      : coverages.map(({ serverName }) => serverName).join(' and ');
  return `${formatCount(alarmCount, 'alarm')} on ${servers}`;
}
