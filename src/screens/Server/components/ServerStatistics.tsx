import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { SkeletonStatistics } from '../../../components/Skeleton';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { SECOND_MS } from '../../../utils/durations';
import { formatDuration } from '../../../utils/formatTime';
import { describeGameTime } from '../describeGameTime';
import type { ServerProps } from '../../../navigation/withServer';

/** About one minute of game time. */
const CLOCK_INTERVAL_MS = 2.5 * SECOND_MS;

export const ServerStatistics = observer(function ServerStatistics({
  server,
}: ServerProps) {
  const { connections, serverInfo } = useStores();
  const clock = useClock(CLOCK_INTERVAL_MS);
  const { state } = connections.getStatus(server);
  const info = serverInfo.findInfo(server.id);
  if (state !== 'live' && state !== 'connecting') {
    return null;
  }
  return (
    <Card style={styles.card}>
      {state === 'live' && info ? (
        <StatisticsRow
          statistics={[
            {
              value: `${info.playerCount} / ${info.maxPlayerCount}`,
              label:
                info.queuedPlayerCount > 0
                  ? `${info.queuedPlayerCount} in queue`
                  : 'Players',
            },
            describeGameTime(info, clock),
            {
              value: info.wipeTime
                ? formatDuration(clock.currentTime - info.wipeTime)
                : '–',
              label: 'Since wipe',
            },
          ]}
        />
      ) : (
        <SkeletonStatistics columnCount={3} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
