import { getGameChecks } from './gameChecks';
import { getPhoneChecks } from './phoneChecks';
import { CHECK_STATUSES } from './ReadinessCheck';
import type { CheckStatus, Coverage, ReadinessCheck } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';
import type { Clock } from '../../utils/formatTime';
import type { ReadinessCode } from '@breachbell/domain';

export type ReadinessStatus = Exclude<CheckStatus, 'info'>;

export const VERDICTS: Record<ReadinessStatus, string> = {
  failed: 'You might miss a raid',
  warning: 'You might miss a raid',
  pending: 'Checking…',
  untested: 'Set up, not tested yet',
  foregroundOnly: 'Rings only while the app is open',
  wipeUnknown: 'Rings unless the server wiped',
  passed: 'Ready to wake you',
};

export interface Readiness {
  /** The status of the worst check. */
  readinessStatus: ReadinessStatus;
  /** `undefined` if every check passed. */
  worstCheck: ReadinessCheck | undefined;
  problemCount: number;
  /** The servers that a verdict of `passed` is about. */
  coverages: Coverage[];
  phoneChecks: ReadinessCheck[];
  gameChecks: ReadinessCheck[];
}

function isBlockingCheck(
  check: ReadinessCheck,
): check is ReadinessCheck & { status: ReadinessStatus } {
  return check.status !== 'passed' && check.status !== 'info';
}

function sortWorstFirst(checks: ReadinessCheck[]): ReadinessCheck[] {
  return checks.sort(
    (first, second) =>
      CHECK_STATUSES.indexOf(first.status) -
      CHECK_STATUSES.indexOf(second.status),
  );
}

export function getReadiness(
  stores: ReadinessSources,
  clock: Clock,
): Readiness {
  const phoneChecks = sortWorstFirst(getPhoneChecks(stores, clock));
  const gameChecks = sortWorstFirst(getGameChecks(stores, clock));
  const checks = sortWorstFirst([...phoneChecks, ...gameChecks]);
  const worstCheck = checks.find(isBlockingCheck);
  const problems = checks.filter(
    ({ status }) => status === 'failed' || status === 'warning',
  );
  return {
    readinessStatus: worstCheck?.status ?? 'passed',
    worstCheck,
    problemCount: problems.length,
    coverages: gameChecks.flatMap(({ coverage }) => coverage ?? []),
    phoneChecks,
    gameChecks,
  };
}

/**
 * Whether a squad's alarm would ring this phone, whatever the state of the
 * player's own sources. `null` while the phone is being checked.
 */
export function getReadinessCode(
  stores: ReadinessSources,
  clock: Clock,
): ReadinessCode | null {
  const { phoneChecks, gameChecks } = getReadiness(stores, clock);
  const checks = sortWorstFirst([...phoneChecks, ...gameChecks]);
  const isPending = phoneChecks.some(({ status }) => status === 'pending');
  return checks.find(({ code }) => code)?.code ?? (isPending ? null : 'ready');
}
