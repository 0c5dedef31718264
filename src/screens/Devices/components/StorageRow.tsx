import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useTheme } from '../../../hooks/useTheme';
import { LOW_UPKEEP_MS } from '../../../services/devices/deviceRules';
import { RADIUS, SPACING } from '../../../theme';
import { DAY_MS, HOUR_MS } from '../../../utils/durations';
import { formatDayAndTime, formatDuration } from '../../../utils/formatTime';
import { useAlarmBadge } from './AlarmRow';
import { DeviceLinkRow } from './DeviceLinkRow';
import type { DeviceRowProps } from './DeviceLinkRow';

/** The game has no maximum, so the bar is full at a weekend's upkeep. */
const FULL_BAR_MS = 3 * DAY_MS;

function describeUpkeep(remainingMs: number): string {
  const extraMs = remainingMs % DAY_MS;
  const hasExtraHours = remainingMs >= DAY_MS && extraMs >= HOUR_MS;
  const extraHours = hasExtraHours ? ` ${formatDuration(extraMs)}` : '';
  return `${formatDuration(remainingMs)}${extraHours} of upkeep`;
}

function UpkeepBar(props: { expiresAt: number; isLive: boolean }) {
  const { expiresAt, isLive } = props;
  const { colors } = useTheme();
  const clock = useClock();
  const remainingMs = Math.max(0, expiresAt - clock.currentTime);
  const liveColor =
    remainingMs > LOW_UPKEEP_MS ? colors.success : colors.danger;
  const fillStyle = {
    flex: Math.min(1, remainingMs / FULL_BAR_MS),
    backgroundColor: isLive ? liveColor : colors.textSecondary,
  };
  return (
    <View style={styles.upkeep}>
      {remainingMs > 0 ? (
        <View style={styles.labels}>
          <Typography variant="subheading">
            {describeUpkeep(remainingMs)}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            until {formatDayAndTime(expiresAt, clock)}
          </Typography>
        </View>
      ) : (
        <Typography variant="subheading" color="danger">
          No upkeep. The base is decaying
        </Typography>
      )}
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.track, fillStyle]} />
      </View>
    </View>
  );
}

export function StorageRow({ device, isLive }: DeviceRowProps) {
  const { storage } = device;
  const { isMuted, badge } = useAlarmBadge(device);
  return (
    <>
      <DeviceLinkRow
        device={device}
        isHighlighted={isLive}
        badge={isMuted ? badge : undefined}
      />
      {storage?.isToolCupboard && (
        <UpkeepBar expiresAt={storage.upkeepExpiresAt ?? 0} isLive={isLive} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  upkeep: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { height: 8, flexDirection: 'row', borderRadius: RADIUS.full },
});
