import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme';
import { joinParts } from '../../../utils/formatText';
import { formatDayAndTime, formatTimeOfDay } from '../../../utils/formatTime';
import { getEventTile } from '../describeEvent';
import type { HistoryEvent } from '../../../types/historyEvent';
import type { PressableProps } from 'react-native';

interface EventRowProps extends Omit<PressableProps, 'style' | 'children'> {
  event: HistoryEvent;
  showsDay: boolean;
}

export const EventRow = observer(function EventRow({
  event,
  showsDay,
  ...pressableProps
}: EventRowProps) {
  const { servers, services } = useStores();
  const { colors } = useTheme();
  const formatTime = showsDay ? formatDayAndTime : formatTimeOfDay;
  const time = formatTime(event.occurredAt, {
    currentTime: services.scheduler.getTime(),
    uses24HourClock: services.system.uses24HourClock(),
  });
  const origin = joinParts(
    servers.findKnownServer(event.serverId)?.name,
    event.deviceName,
    event.senderName && `from ${event.senderName}`,
  );
  return (
    <Touchable
      accessibilityHint="Opens the whole event"
      role="listitem"
      aria-label={joinParts(
        !event.read && 'Unread',
        event.title,
        event.message,
        origin,
        time,
      )}
      style={[styles.row, { backgroundColor: colors.surface }]}
      {...pressableProps}
    >
      <IconTile {...getEventTile(event)} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Typography
            variant="bodyStrong"
            numberOfLines={2}
            style={styles.title}
          >
            {event.title}
          </Typography>
          <View style={styles.time}>
            <Typography
              variant="caption"
              color="textSecondary"
              style={styles.timeText}
            >
              {time}
            </Typography>
            {!event.read && (
              <View style={[styles.dot, { backgroundColor: colors.accent }]} />
            )}
          </View>
        </View>
        <Typography numberOfLines={3} style={styles.message}>
          {event.message}
        </Typography>
        <Typography variant="caption" color="textSecondary" numberOfLines={1}>
          {origin}
        </Typography>
      </View>
    </Touchable>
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
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  time: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 2,
  },
  timeText: { flexShrink: 1, textAlign: 'right' },
  title: { flex: 1 },
  message: { fontSize: 14 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
