import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Confirmation } from '../../components/Confirmation';
import { StackHeader, TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useStores } from '../../hooks/useStores';
import { EventDetails } from './components/EventDetails';
import { FilterBar } from './components/FilterBar';
import { HistoryList } from './components/HistoryList';
import { describeClearing } from './describeEvent';
import type { EventType, HistoryEvent } from '../../types/historyEvent';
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
  const [openEvent, setOpenEvent] = useState<HistoryEvent | null>(null);
  const closeEvent = () => setOpenEvent(null);
  const serverName = servers.findKnownServer(serverId)?.name;
  const eventCount = history.countEvents({ serverId, type });

  // Events keep their unread dot until the player leaves the screen.
  const shownFilter = useRef({ serverId, type });
  useEffect(() => {
    shownFilter.current = { serverId, type };
  });
  useFocusEffect(
    useCallback(
      () => () => {
        const filter = shownFilter.current;
        history.markEventsRead(filter.serverId, filter.type);
      },
      [history],
    ),
  );

  const clearButton = eventCount > 0 && (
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
        onOpenEvent={setOpenEvent}
      />
      <BottomSheet onClose={closeEvent}>
        {openEvent && <EventDetails event={openEvent} onClose={closeEvent} />}
      </BottomSheet>
      <BottomSheet onClose={() => setIsConfirming(false)}>
        {isConfirming && (
          <Confirmation
            title="Clear History?"
            message={describeClearing(eventCount, type, serverName)}
            confirmLabel="Clear"
            onCancel={() => setIsConfirming(false)}
            onConfirm={() => {
              history.clearEvents(serverId, type);
              setIsConfirming(false);
            }}
          />
        )}
      </BottomSheet>
    </Screen>
  );
});
