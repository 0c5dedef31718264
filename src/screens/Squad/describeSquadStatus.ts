import {
  hasConfirmedAlarm,
  isSourceWatched,
} from '../../stores/squad/alarmSourceRules';
import {
  capitalizeText,
  formatCount,
  formatList,
  joinParts,
  shortenName,
} from '../../utils/formatText';
import { formatAge } from '../../utils/formatTime';
import type { BadgeProps } from '../../components/Badge';
import type { Verdict } from '../../components/VerdictCard';
import type { AlarmSource, MemberStatus } from '../../types/squad';
import type { Clock } from '../../utils/formatTime';
import type { ReadinessCode } from '@breachbell/domain';

export interface StatusDescription {
  detail: string;
  badge: BadgeProps;
}

const BADGES = {
  ready: { label: 'Ready', tone: 'success', icon: 'shield-checkmark-outline' },
  canRing: {
    label: 'Can ring',
    tone: 'neutral',
    icon: 'notifications-outline',
  },
  foregroundOnly: {
    label: 'While open',
    tone: 'warning',
    icon: 'phone-portrait-outline',
  },
  silent: {
    label: "Won't ring",
    tone: 'warning',
    icon: 'notifications-off-outline',
  },
  offline: { label: 'Offline', tone: 'warning', icon: 'cloud-offline-outline' },
  unknown: { label: 'Unknown', tone: 'neutral', icon: 'help-circle-outline' },
} satisfies Record<string, BadgeProps>;

const READINESS_DESCRIPTIONS: Record<ReadinessCode, StatusDescription> = {
  ready: { detail: 'Connected', badge: BADGES.ready },
  foregroundOnly: {
    detail: 'Rings only while the app is open',
    badge: BADGES.foregroundOnly,
  },
  notificationsOff: { detail: 'Notifications are off', badge: BADGES.silent },
  soundOff: { detail: 'Sound is off', badge: BADGES.silent },
  volumeLow: { detail: 'Volume is too low', badge: BADGES.silent },
  quietHours: { detail: 'Quiet hours silence raids', badge: BADGES.silent },
  backgroundRestricted: {
    detail: 'The phone can pause the app',
    badge: BADGES.silent,
  },
  alarmsOff: { detail: "A server's alarms are off", badge: BADGES.silent },
  snoozed: { detail: "A server's alarms are snoozed", badge: BADGES.silent },
};

export function willWakeUp({ isConnected, readinessCode }: MemberStatus) {
  return isConnected && readinessCode === 'ready';
}

export function describeMemberStatus(
  { isConnected, lastContactAt, readinessCode }: MemberStatus,
  sources: AlarmSource[],
  clock: Clock,
): StatusDescription {
  if (!isConnected) {
    return {
      detail: lastContactAt
        ? `Last connected ${formatAge(lastContactAt, clock)}`
        : 'Not connected',
      badge: BADGES.offline,
    };
  }
  if (readinessCode === 'ready' && !hasConfirmedAlarm(sources)) {
    return { ...READINESS_DESCRIPTIONS.ready, badge: BADGES.canRing };
  }
  return readinessCode
    ? READINESS_DESCRIPTIONS[readinessCode]
    : { detail: 'No status from their app yet', badge: BADGES.unknown };
}

function isWipeUnknown(source: AlarmSource): boolean {
  return isSourceWatched(source) && !source.canDetectWipe;
}

function listNames(sources: AlarmSource[]): string {
  return formatList(
    sources.map(({ gameServer }) => shortenName(gameServer.name)),
  );
}

function describeWatchers({ members }: AlarmSource): string {
  const hasService = members.some(({ watchedBy }) => watchedBy === 'service');
  const phoneNames = members
    .filter(({ watchedBy }) => watchedBy === 'phone')
    .map(({ isSelf, displayName }) =>
      isSelf ? 'your phone' : `${displayName}'s phone`,
    );
  if (!hasService && phoneNames.length <= 1) {
    return phoneNames[0] ? `Only ${phoneNames[0]}` : 'Nobody is watching';
  }
  const watchers = hasService
    ? ["Breachbell's service", ...phoneNames]
    : phoneNames;
  return capitalizeText(formatList(watchers));
}

export function describeAlarmSource(source: AlarmSource): StatusDescription {
  const { alarmCount, canDetectWipe, members } = source;
  const watchers = members.filter(({ watchedBy }) => watchedBy !== null);
  // A single phone stops watching when it is off or offline.
  const isReliable =
    watchers.length > 1 || watchers[0]?.watchedBy === 'service';
  const reliableTone = canDetectWipe ? 'success' : 'neutral';
  return {
    detail: joinParts(
      describeWatchers(source),
      isWipeUnknown(source) && "can't see a wipe",
    ),
    badge: {
      label: alarmCount === 0 ? 'No alarms' : formatCount(alarmCount, 'alarm'),
      tone: isReliable && alarmCount > 0 ? reliableTone : 'warning',
    },
  };
}

export function getWebhookName({ isSelf, displayName }: MemberStatus): string {
  return isSelf ? 'your alert link' : `${displayName}'s alert link`;
}

function describeGap(
  sources: AlarmSource[],
  webhookNames: string[],
): string | null {
  const unwatchedSources = sources.filter((source) => !isSourceWatched(source));
  const emptySources = sources.filter(({ alarmCount }) => alarmCount === 0);
  if (sources.length === 0) {
    return webhookNames.length > 0
      ? `Alarms come only through ${formatList(webhookNames)}. Breachbell can't tell if a sender stops.`
      : 'Nobody shares a server yet.';
  }
  if (unwatchedSources.length > 0) {
    return `Nobody is watching ${listNames(unwatchedSources)}.`;
  }
  return emptySources.length > 0
    ? `No alarm is set up on ${listNames(emptySources)}.`
    : null;
}

function describeAbsence(members: MemberStatus[]): string | null {
  const absentMembers = members.filter((member) => !willWakeUp(member));
  const isCertain = absentMembers.every(
    ({ isConnected, readinessCode }) =>
      !isConnected ||
      (readinessCode !== null && readinessCode !== 'foregroundOnly'),
  );
  const names = [
    ...absentMembers.filter(({ isSelf }) => isSelf).map(() => 'You'),
    ...absentMembers
      .filter(({ isSelf }) => !isSelf)
      .map(({ displayName }) => displayName),
  ];
  return names.length > 0
    ? `${formatList(names)} ${isCertain ? 'would' : 'could'} miss a raid.`
    : null;
}

function getVerdictTitle(
  members: MemberStatus[],
  sources: AlarmSource[],
): string {
  const count = `${members.filter(willWakeUp).length} of ${members.length}`;
  if (hasConfirmedAlarm(sources)) {
    return `${count} will wake up`;
  }
  const canRing =
    members.some(({ hasSharedWebhook }) => hasSharedWebhook) ||
    sources.some((source) => isSourceWatched(source) && source.alarmCount > 0);
  return canRing ? `${count} can ring` : 'No alarm is being watched';
}

export function getSquadVerdict(
  members: MemberStatus[],
  sources: AlarmSource[],
): Verdict {
  const title = getVerdictTitle(members, sources);
  const webhookNames = members
    .filter(({ hasSharedWebhook }) => hasSharedWebhook)
    .map(getWebhookName);
  const problems = [
    describeGap(sources, webhookNames),
    describeAbsence(members),
  ].filter((problem) => problem !== null);
  if (problems.length > 0) {
    return { tone: 'warning', title, message: problems.join(' ') };
  }
  const unknownSources = sources.filter(isWipeUnknown);
  if (unknownSources.length > 0) {
    const message = `Breachbell can't see a wipe on ${listNames(unknownSources)}. Test the alarms again after one.`;
    return { tone: 'neutral', title, message };
  }
  const message =
    members.length > 1
      ? 'A raid rings every phone.'
      : 'Invite your team, so a raid wakes them too.';
  return { tone: 'success', title, message };
}
