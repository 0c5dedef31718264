import { RAID_RESPONSE_LABELS } from '../../services/alerts/raidResponseLabels';
import { joinParts } from '../../utils/formatText';
import { formatDate, formatTimeWithSeconds } from '../../utils/formatTime';
import type { HistoryEvent } from '../../types/historyEvent';
import type { Raid } from '../../types/raid';
import type { SquadRaidMember } from '../../types/squad';
import type { Clock } from '../../utils/formatTime';

export interface TimelineEntry {
  id: string;
  time: number;
  type: 'alarm' | 'ownResponse' | 'teammateResponse';
  title: string;
  detail: string;
}

type Respondent = Omit<SquadRaidMember, 'deliveredAt' | 'alertOutcome'>;

function getAlarmEntry({
  id,
  occurredAt,
  deviceName,
  title,
  message,
  senderName,
}: HistoryEvent): TimelineEntry {
  return {
    id,
    time: occurredAt,
    type: 'alarm',
    title,
    detail: joinParts(
      deviceName !== title && deviceName,
      message,
      senderName && `from ${senderName}`,
    ),
  };
}

function getResponseEntries({
  memberId,
  displayName,
  isSelf,
  response,
  respondedAt,
  note,
}: Respondent): TimelineEntry[] {
  if (!response || !respondedAt) {
    return [];
  }
  return [
    {
      id: memberId,
      time: respondedAt,
      type: isSelf ? 'ownResponse' : 'teammateResponse',
      title: displayName,
      detail: joinParts(RAID_RESPONSE_LABELS[response], note && `“${note}”`),
    },
  ];
}

/** Returns the alarms and responses, oldest first. */
export function listTimelineEntries(
  raid: Raid,
  events: HistoryEvent[],
  members: SquadRaidMember[],
): TimelineEntry[] {
  // The phone's own response can still be waiting for its upload.
  const ownRespondent = {
    memberId: 'self',
    displayName: 'You',
    note: null,
    ...members.find(({ isSelf }) => isSelf),
    isSelf: true,
    response: raid.response,
    respondedAt: raid.respondedAt,
  };
  const respondents = [
    ownRespondent,
    ...members.filter(({ isSelf }) => !isSelf),
  ];
  return [
    ...events.map(getAlarmEntry).reverse(),
    ...respondents.flatMap(getResponseEntries),
  ].sort((first, second) => first.time - second.time);
}

export function formatTimeline(
  heading: string,
  raid: Raid,
  entries: TimelineEntry[],
  clock: Clock,
): string {
  const lines = entries.map(
    ({ time, title, detail }) =>
      `${formatTimeWithSeconds(time, clock)} ${joinParts(title, detail)}`,
  );
  return [`${heading}, ${formatDate(raid.startedAt)}`, ...lines].join('\n');
}
