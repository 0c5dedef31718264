import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen, ScrollContent } from '../../components/Screen';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { ToggleRow } from '../../components/Toggle';
import { WipeBanner } from '../../components/WipeBanner';
import { useCachedServerData, usePolling } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { removeServer } from '../../stores/servers/serverActions';
import { hasCredentials } from '../../types/server';
import { ConnectionBanner } from './components/ConnectionBanner';
import { ListenerBanner } from './components/ListenerBanner';
import { ServerHeader } from './components/ServerHeader';
import { ServerLinks } from './components/ServerLinks';
import { ServerMenu } from './components/ServerMenu';
import { ServerStatistics } from './components/ServerStatistics';
import { SnoozeOptions } from './components/SnoozeOptions';
import { SnoozeRow } from './components/SnoozeRow';
import type { ServerProps } from '../../navigation/withServer';

const POLLING_TOPICS = ['info', 'team'] as const;

export const ServerScreen = observer(function ServerScreen({
  server,
}: ServerProps) {
  const stores = useStores();
  const { servers } = stores;
  const { squad } = stores.squad;
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'snooze' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  useCachedServerData(server.id);
  usePolling(server.id, POLLING_TOPICS);

  return (
    <Screen hasGradient={false}>
      <ServerHeader server={server} onOpenMenu={() => setOpenSheet('menu')} />
      <ScrollContent>
        <StorageFailureBanner />
        {hasCredentials(server) ? (
          <ConnectionBanner server={server} />
        ) : (
          <ListenerBanner />
        )}
        {server.hasWipeNotice && <WipeBanner server={server} />}
        <ServerStatistics server={server} />
        <ListCard>
          <ToggleRow
            leading={<IconTile icon="notifications-outline" />}
            title="Alarms"
            subtitle="Alert me for this server"
            value={server.alarmsEnabled}
            onValueChange={(value) =>
              servers.setAlarmsEnabled(server.id, value)
            }
          />
          {server.alarmsEnabled && (
            <SnoozeRow
              server={server}
              onOpenOptions={() => setOpenSheet('snooze')}
            />
          )}
          {squad && (
            <ToggleRow
              leading={<IconTile icon="megaphone-outline" />}
              title="Share with squad"
              subtitle="Raids here wake them too"
              value={server.isShared}
              onValueChange={(isShared) =>
                servers.updateAndUploadServer(server.id, { isShared })
              }
            />
          )}
        </ListCard>
        <ServerLinks server={server} />
      </ScrollContent>
      <BottomSheet onClose={closeSheet}>
        {openSheet === 'snooze' ? (
          <SnoozeOptions server={server} onClose={closeSheet} />
        ) : (
          openSheet === 'menu' && (
            <ServerMenu
              server={server}
              onClose={closeSheet}
              onRemove={() => {
                navigation.goBack();
                removeServer(stores, server);
              }}
            />
          )
        )}
      </BottomSheet>
    </Screen>
  );
});
