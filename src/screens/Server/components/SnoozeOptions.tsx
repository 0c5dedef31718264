import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListCard } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconTile } from '../../../components/IconTile';
import { ActionRow, ListRow } from '../../../components/ListRow';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { HOUR_MS } from '../../../utils/durations';
import type { ServerProps } from '../../../navigation/withServer';

const DURATIONS = [
  { title: 'For 1 hour', durationMs: HOUR_MS },
  { title: 'For 4 hours', durationMs: 4 * HOUR_MS },
];

export const SnoozeOptions = observer(function SnoozeOptions({
  server,
  onClose,
}: ServerProps & { onClose: () => void }) {
  const { snooze, connections, squad } = useStores();
  const { colors } = useTheme();
  const [check, setCheck] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isLive = connections.isLive(server);

  async function snoozeUntilLogoff(): Promise<void> {
    setCheck('pending');
    if (await snooze.snoozeUntilLogoff(server.id)) {
      onClose();
    } else {
      setCheck('failed');
    }
  }

  const logoffRow = {
    leading: <IconTile icon="game-controller-outline" />,
    title: 'Until I log off',
  };
  return (
    <>
      <Typography role="heading" variant="heading">
        Snooze alarms
      </Typography>
      <Typography color="textSecondary">
        {squad.squad && server.isShared
          ? 'This phone stays quiet for this server. Your squad is still woken.'
          : 'This phone stays quiet for this server.'}
      </Typography>
      <ListCard>
        {DURATIONS.map(({ title, durationMs }) => (
          <ActionRow
            key={title}
            leading={<IconTile icon="timer-outline" />}
            title={title}
            onPress={() => {
              snooze.snoozeServer(server.id, durationMs);
              onClose();
            }}
          />
        ))}
        {isLive && check !== 'pending' ? (
          <ActionRow
            {...logoffRow}
            subtitle="Also ends if the connection drops"
            onPress={snoozeUntilLogoff}
          />
        ) : (
          <ListRow
            {...logoffRow}
            titleColor="textSecondary"
            subtitle={isLive ? 'Asking the server…' : 'Needs a live connection'}
            trailing={isLive && <ActivityIndicator color={colors.accent} />}
          />
        )}
      </ListCard>
      {check === 'failed' && (
        <ErrorBanner message="The server doesn't show you in the game. Pick a time instead." />
      )}
    </>
  );
});
