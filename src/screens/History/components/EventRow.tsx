import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme';
import { joinParts } from '../../../utils/formatText';
import { formatTimeOfDay } from '../../../utils/formatTime';
import type { HistoryEvent } from '../../../types/historyEvent';
import type { ViewProps } from 'react-native';

const EVENT_TILES = {
  raid: { icon: 'flame-outline', tone: 'danger' },
  device: { icon: 'cube-outline', tone: 'warning' },
  pairing: { icon: 'link-outline', tone: 'success' },
  connection: { icon: 'cloud-offline-outline', tone: 'neutral' },
} as const;

const SILENT_ALARM_TILE = { icon: 'notifications-off-outline' } as const;

interface EventRowProps extends ViewProps {
  event: HistoryEvent;
}

export const EventRow = observer(function EventRow({
  event,
  ...viewProps
}: EventRowProps) {
  const { servers, services } = useStores();
  const { colors } = useTheme();
  const isSilentAlarm = event.type === 'raid' && event.raidId === null;
  const time = formatTimeOfDay(event.occurredAt, {
    uses24HourClock: services.system.uses24HourClock(),
  });
  const origin = joinParts(
    servers.findKnownServer(event.serverId)?.name,
    event.deviceName,
    event.senderName && `from ${event.senderName}`,
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={joinParts(
        !event.read && 'Unread',
        event.title,
        event.message,
        origin,
        time,
      )}
      style={[styles.row, { backgroundColor: colors.surface }]}
      {...viewProps}
    >
      <IconTile
        {...(isSilentAlarm ? SILENT_ALARM_TILE : EVENT_TILES[event.type])}
      />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Typography
            variant="bodyStrong"
            numberOfLines={1}
            style={styles.title}
          >
            {event.title}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {time}
          </Typography>
          {!event.read && (
            <View style={[styles.dot, { backgroundColor: colors.accent }]} />
          )}
        </View>
        <Typography numberOfLines={3} style={styles.message}>
          {event.message}
        </Typography>
        <Typography variant="caption" color="textSecondary" numberOfLines={1}>
          {origin}
        </Typography>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  message: { fontSize: 14 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
