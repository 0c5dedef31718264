import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Confirmation } from '../../components/Confirmation';
import { StackHeader, TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useStores } from '../../hooks/useStores';
import { FilterBar } from './components/FilterBar';
import { HistoryList } from './components/HistoryList';
import type { EventType } from '../../types/historyEvent';
import type { Server } from '../../types/server';

/** With a `server`, it is that server's History instead of the tab. */
export const HistoryScreen = observer(function HistoryScreen({
  server,
}: {
  server?: Server;
}) {
  const { history, servers } = useStores();
  const [serverId, setServerId] = useState(server?.id ?? null);
  const [type, setType] = useState<EventType | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const serverName = servers.findKnownServer(serverId)?.name;

  // Events keep their unread dot until the player leaves them.
  useFocusEffect(
    useCallback(
      () => () => history.markEventsRead(serverId),
      [history, serverId],
    ),
  );

  const clearButton = history.hasEvents(serverId) && (
    <TextButton label="Clear all" onPress={() => setIsConfirming(true)} />
  );
  return (
    <Screen>
      {server ? (
        <StackHeader
          title="History"
          subtitle={server.name}
          trailing={clearButton}
        />
      ) : (
        <TabHeader title="History" trailing={clearButton} />
      )}
      <FilterBar
        filter={{ serverId, type }}
        onTypeChange={setType}
        onServerChange={server ? undefined : setServerId}
      />
      <HistoryList
        key={`${serverId}/${type}`}
        serverId={serverId}
        type={type}
      />
      <BottomSheet onClose={() => setIsConfirming(false)}>
        {isConfirming && (
          <Confirmation
            title="Clear History?"
            message={`This deletes every event of ${serverName ?? 'all servers'}. It can't be undone.`}
            confirmLabel="Clear"
            onCancel={() => setIsConfirming(false)}
            onConfirm={() => {
              history.clearEvents(serverId);
              setIsConfirming(false);
            }}
          />
        )}
      </BottomSheet>
    </Screen>
  );
});
