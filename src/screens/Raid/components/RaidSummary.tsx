import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { SECOND_MS } from '../../../utils/durations';
import { joinParts } from '../../../utils/formatText';
import { formatAge } from '../../../utils/formatTime';
import { PulsingBell } from './PulsingBell';
import type { Raid } from '../../../types/raid';

/** The longest title that fits on one line in the largest text style. */
const MAX_DISPLAY_TITLE_LENGTH = 16;

export const RaidSummary = observer(function RaidSummary({
  raid,
}: {
  raid: Raid;
}) {
  const { servers } = useStores();
  const clock = useClock(SECOND_MS);
  return (
    <View style={styles.summary}>
      <PulsingBell isAnimated={raid.ringingSince !== null} />
      <Typography variant="overline" color="textSecondary" align="center">
        Raid · started {formatAge(raid.startedAt, clock)}
      </Typography>
      <Typography
        role="heading"
        variant={
          raid.lastAlarm.title.length > MAX_DISPLAY_TITLE_LENGTH
            ? 'title'
            : 'display'
        }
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
          raid.lastAlarm.senderName && `from ${raid.lastAlarm.senderName}`,
        )}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
