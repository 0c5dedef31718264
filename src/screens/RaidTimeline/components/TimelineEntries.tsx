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
import { formatTimeWithSeconds } from '../../../utils/formatTime';
import type { TimelineEntry } from '../timelineEntries';

export const TimelineEntries = observer(function TimelineEntries({
  entries,
}: {
  entries: TimelineEntry[];
}) {
  const { history } = useStores();
  const clock = useClock();
  if (!history.isLoaded) {
    return <SkeletonList rowCount={2} />;
  }
  if (entries.length === 0) {
    return <Hint text="This raid's alarms were deleted from History." />;
  }
  return (
    <ListCard>
      {entries.map(({ id, time, type, title, detail }) => (
        <ListRow
          key={id}
          leading={
            type === 'alarm' ? (
              <IconTile icon="flame-outline" tone="danger" />
            ) : (
              <Avatar name={title} isSelf={type === 'ownResponse'} />
            )
          }
          title={title}
          subtitle={detail || undefined}
          trailing={
            <Typography variant="caption" color="textSecondary">
              {formatTimeWithSeconds(time, clock)}
            </Typography>
          }
        />
      ))}
    </ListCard>
  );
});
