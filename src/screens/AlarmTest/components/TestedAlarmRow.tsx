import { getAlarmPriority } from '@breachbell/domain';
import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useStores } from '../../../hooks/useStores';
import { joinParts } from '../../../utils/formatText';
import { formatDayAndTime, formatShortTime } from '../../../utils/formatTime';
import type { AlarmSource } from '../../../types/device';
import type { Clock } from '../../../utils/formatTime';

const PRIORITY_NOTES = {
  high: null,
  normal: 'only notifies you',
  muted: "muted, so it won't wake you",
};

interface TestedAlarmRowProps {
  alarm: AlarmSource;
  clock: Clock;
}

export const TestedAlarmRow = observer(function TestedAlarmRow({
  alarm,
  clock,
}: TestedAlarmRowProps) {
  const { alarmTest } = useStores();
  const result = alarmTest.results.findResult(alarm);
  const isTicked = alarmTest.isTicked(alarm);
  const priority = getAlarmPriority([alarm], clock.currentTime);
  const note = PRIORITY_NOTES[priority];

  function describeState(): string {
    if (result && !isTicked) {
      return `Last arrived ${formatDayAndTime(result.arrivedAt, clock)}`;
    }
    if (result) {
      const { arrivedAt, tripCount } = result;
      const time = formatShortTime(arrivedAt, clock);
      const isToday = dayjs(arrivedAt).isSame(clock.currentTime, 'day');
      return joinParts(
        isToday ? `Arrived at ${time}` : `Arrived ${time}`,
        tripCount > 1 && `${tripCount} trips`,
      );
    }
    if (!alarmTest.isTesting(alarm.serverId)) {
      return 'Not tested';
    }
    return note ? 'Waiting' : 'Waiting for it to trip';
  }

  const waitingIcon =
    priority === 'muted' ? 'notifications-off-outline' : 'radio-outline';
  return (
    <ListRow
      leading={
        !isTicked ? (
          <IconTile icon={waitingIcon} />
        ) : (
          <IconTile icon="checkmark-outline" tone="success" />
        )
      }
      title={alarm.name}
      isTitleTruncated
      subtitle={joinParts(describeState(), note)}
    />
  );
});
