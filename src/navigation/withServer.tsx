import { observer } from 'mobx-react-lite';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Header';
import { PairingRequiredNotice } from '../components/PairingRequiredNotice';
import { ScrollScreen } from '../components/Screen';
import { useStores } from '../hooks/useStores';
import { hasCredentials } from '../types/server';
import type { Server } from '../types/server';
import type { ComponentType } from 'react';

export interface ServerProps {
  server: Server;
}

interface RouteProps {
  route: { params: { serverId: string } };
}

/** Passes a screen the listed server that its route's `serverId` names. */
export function withServer(ServerScreen: ComponentType<ServerProps>) {
  return observer(({ route }: RouteProps) => {
    const server = useStores().servers.findServer(route.params.serverId);
    return server ? (
      <ServerScreen key={server.id} server={server} />
    ) : (
      <ScrollScreen header={<StackHeader title="Server" />}>
        <EmptyState
          icon="unlink-outline"
          title="This server isn't paired."
          message="In the game, open the companion menu and choose Pair."
        />
      </ScrollScreen>
    );
  });
}

/** For a screen whose data needs a connection, and so a player token. */
export function withPairedServer(
  ServerScreen: ComponentType<ServerProps>,
  title: string,
) {
  return withServer(({ server }) =>
    hasCredentials(server) ? (
      <ServerScreen server={server} />
    ) : (
      <ScrollScreen
        header={<StackHeader title={title} subtitle={server.name} />}
      >
        <PairingRequiredNotice subject="Map and team" />
      </ScrollScreen>
    ),
  );
}
