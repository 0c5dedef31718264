import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SheetHeader } from '../../../components/SheetHeader';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useStores } from '../../../hooks/useStores';
import { capitalizeText } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { getEventTile } from '../describeEvent';
import type { HistoryEvent } from '../../../types/historyEvent';

interface EventDetailsProps {
  event: HistoryEvent;
  onClose: () => void;
}

/** Sheet content with every text of `event` in full. */
export const EventDetails = observer(function EventDetails({
  event,
  onClose,
}: EventDetailsProps) {
  const { history, servers } = useStores();
  const time = formatDayAndTime(event.occurredAt, useClock());
  const pressGuardStyle = usePressGuard(event.id);
  const origins = [
    {
      icon: 'server-outline',
      label: 'Server',
      name: servers.findKnownServer(event.serverId)?.name,
    },
    { icon: 'hardware-chip-outline', label: 'Device', name: event.deviceName },
    { icon: 'people-outline', label: 'Shared by', name: event.senderName },
  ] as const;
  return (
    <>
      <SheetHeader
        leading={<IconTile {...getEventTile(event)} />}
        title={event.title}
        subtitle={capitalizeText(time)}
        onClose={onClose}
      />
      {event.message !== '' && (
        <Typography selectable>{event.message}</Typography>
      )}
      <ListCard>
        {origins.flatMap(({ icon, label, name }) =>
          name ? (
            <ListRow
              key={label}
              leading={<IconTile icon={icon} />}
              title={name}
              subtitle={label}
            />
          ) : (
            []
          ),
        )}
      </ListCard>
      <Button
        label="Delete event"
        icon="trash-outline"
        variant="secondary"
        style={pressGuardStyle}
        onPress={() => {
          onClose();
          history.deleteEvent(event);
        }}
      />
    </>
  );
});
