import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { SECOND_MS } from '../../../utils/durations';
import { formatCount, joinParts } from '../../../utils/formatText';
import { formatAge } from '../../../utils/formatTime';
import { PulsingBell } from './PulsingBell';
import type { Raid } from '../../../types/raid';

export const RaidSummary = observer(function RaidSummary({
  raid,
}: {
  raid: Raid;
}) {
  const { servers, alerts } = useStores();
  const clock = useClock(SECOND_MS);
  return (
    <View style={styles.summary}>
      <PulsingBell isAnimated={alerts.playingAlert !== null} />
      <Typography variant="overline" color="textSecondary" align="center">
        Raid · started {formatAge(raid.startedAt, clock)}
      </Typography>
      <Typography
        role="heading"
        variant="display"
        align="center"
        numberOfLines={2}
      >
        {raid.lastAlarm.title}
      </Typography>
      <Typography variant="bodyLarge" align="center" numberOfLines={3}>
        {raid.lastAlarm.message}
      </Typography>
      <Typography
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={2}
      >
        {joinParts(
          servers.findKnownServer(raid.serverId)?.name,
          formatCount(raid.alarmCount, 'alarm'),
        )}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
