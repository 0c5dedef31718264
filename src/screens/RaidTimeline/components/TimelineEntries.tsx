import { observer } from 'mobx-react-lite';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SkeletonList } from '../../../components/Skeleton';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { RAID_RESPONSE_LABELS } from '../../../services/alerts/raidResponseLabels';
import { joinParts } from '../../../utils/formatText';
import { formatTimeOfDay } from '../../../utils/formatTime';
import type { ListRowProps } from '../../../components/ListRow';
import type { AccountStores } from '../../../stores/AccountStores';
import type { Raid } from '../../../types/raid';

interface TimelineEntry extends ListRowProps {
  id: string;
  time: number;
}

function getAlarmEntries({ history }: AccountStores, raid: Raid) {
  return history
    .getEvents({ serverId: raid.serverId, type: 'raid' })
    .filter(({ raidId }) => raidId === raid.id)
    .map(({ id, occurredAt, title, message, senderName }): TimelineEntry => ({
      id,
      time: occurredAt,
      leading: <IconTile icon="flame-outline" tone="danger" />,
      title,
      subtitle: joinParts(message, senderName && `from ${senderName}`),
    }));
}

function getAnswerEntries({ squad }: AccountStores, raid: Raid) {
  const ownAnswer = { memberId: 'self', displayName: 'You', isSelf: true };
  const members = squad.findSquadRaid(raid)?.members ?? [];
  return [
    { ...raid, ...ownAnswer },
    ...members.filter(({ isSelf }) => !isSelf),
  ].flatMap(
    ({
      memberId,
      displayName,
      isSelf,
      response,
      respondedAt,
    }): TimelineEntry[] =>
      response && respondedAt
        ? [
            {
              id: memberId,
              time: respondedAt,
              leading: <Avatar name={displayName} isSelf={isSelf} />,
              title: displayName,
              subtitle: RAID_RESPONSE_LABELS[response],
            },
          ]
        : [],
  );
}

export const TimelineEntries = observer(function TimelineEntries({
  raid,
}: {
  raid: Raid;
}) {
  const stores = useStores();
  const clock = useClock();
  const entries = [
    ...getAlarmEntries(stores, raid),
    ...getAnswerEntries(stores, raid),
  ].sort((first, second) => first.time - second.time);
  if (!stores.history.isLoaded) {
    return <SkeletonList rowCount={2} />;
  }
  if (entries.length === 0) {
    return <Hint text="This raid's alarms were deleted from History." />;
  }
  return (
    <ListCard>
      {entries.map(({ id, time, ...rowProps }) => (
        <ListRow
          key={id}
          {...rowProps}
          isTitleTruncated
          trailing={
            <Typography variant="caption" color="textSecondary">
              {formatTimeOfDay(time, clock)}
            </Typography>
          }
        />
      ))}
    </ListCard>
  );
});
