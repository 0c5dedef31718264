import { renderRow } from './components';
import type { Html } from './renderDocument';
import type { MemberState, ServerState } from '../control/state';

export function renderMemberRow(
  server: ServerState,
  { steamId, name, isOnline, isAlive }: MemberState,
): Html {
  const path = `/servers/${server.key}`;
  const caption = `Player · ${isOnline ? 'online' : 'offline'} · ${isAlive ? 'alive' : 'dead'}`;
  return renderRow(name, caption, [
    {
      label: isOnline ? 'Log off' : 'Log on',
      path: `${path}/member-online`,
      body: { steamId, isOnline: !isOnline },
      confirmation: `${name} logged ${isOnline ? 'off' : 'on'}.`,
    },
    {
      label: isAlive ? 'Die' : 'Respawn',
      path: `${path}/member-alive`,
      body: { steamId, isAlive: !isAlive },
      confirmation: `${name} ${isAlive ? 'died' : 'respawned'}.`,
      variant: 'quiet',
    },
  ]);
}
