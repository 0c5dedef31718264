import { formatList, joinParts } from '../../utils/formatText';
import type { SquadRaidMember } from '../../types/squad';

/** Returns what the teammates are doing, in two short lines. */
export function summarizeResponses(teammates: SquadRaidMember[]) {
  const listNames = (response: SquadRaidMember['response']) =>
    teammates
      .filter((member) => member.response === response)
      .map(({ displayName }) => displayName);
  const describeGroup = (names: string[], singular: string, plural: string) =>
    names.length > 0
      ? [`${formatList(names)} ${names.length === 1 ? singular : plural}`]
      : [];
  const [title = 'Nobody has answered yet', ...otherResponses] = [
    ...describeGroup(listNames('confirmed'), 'is on it', 'are on it'),
    ...describeGroup(
      listNames('falseAlarm'),
      "says it's a false alarm",
      "say it's a false alarm",
    ),
    ...describeGroup(listNames('unavailable'), "can't come", "can't come"),
  ];
  const waitingMembers = teammates.filter(({ response }) => response === null);
  const ringingCount = waitingMembers.filter(
    ({ alertOutcome }) => alertOutcome === 'ringing',
  ).length;
  const otherCount = waitingMembers.length - ringingCount;
  const subtitle = joinParts(
    ...otherResponses,
    ringingCount > 0 && `${ringingCount} ringing`,
    otherCount > 0 && `${otherCount} not ringing`,
  );
  return { title, subtitle: subtitle || undefined };
}
