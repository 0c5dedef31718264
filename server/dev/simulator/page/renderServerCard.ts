import { html } from 'hono/html';
import {
  renderBadge,
  renderButton,
  renderCardHeader,
  type ButtonOptions,
} from './components';
import { PAIRING_CONFIRMATION, renderDeviceRow } from './renderDeviceRow';
import { renderMemberRow } from './renderMemberRow';
import type { Html } from './renderDocument';
import type { ServerState } from '../control/state';

export function isConnected(server: ServerState): boolean {
  return server.directSocketCount + server.companionSocketCount > 0;
}

export function getPairServerButton(server: ServerState): ButtonOptions {
  return {
    label: 'Pair server',
    path: `/servers/${server.key}/pair`,
    confirmation: PAIRING_CONFIRMATION,
  };
}

function getServerButtons(server: ServerState): ButtonOptions[] {
  const { isRunning, isMapHidden, isDirectRouteBlocked } = server;
  const path = `/servers/${server.key}`;
  return [
    getPairServerButton(server),
    {
      label: 'Plugin alarm',
      path: `${path}/plugin-alarm`,
      confirmation: 'A server plugin reported a raid.',
    },
    {
      label: 'Kill me asleep',
      path: `${path}/kill-player`,
      confirmation: 'A raider killed you while you were offline.',
    },
    {
      label: 'Refuse token',
      path: `${path}/refuse-token`,
      confirmation: 'The pairing is no longer valid. Pair again to fix it.',
    },
    {
      label: isRunning ? 'Stop' : 'Start',
      path: `${path}/${isRunning ? 'stop' : 'start'}`,
      confirmation: isRunning ? 'Server stopped.' : 'Server started.',
    },
    {
      label: 'Restart',
      path: `${path}/restart`,
      confirmation: 'Restarting. Back in a few seconds.',
    },
    {
      label: 'Wipe',
      path: `${path}/wipe`,
      confirmation: 'Wiped. Every device is gone, and the map is new.',
    },
    {
      label: isMapHidden ? 'Show map' : 'Hide map',
      path: `${path}/map`,
      body: { isHidden: !isMapHidden },
      confirmation: 'Changed. The app fetches the map once per wipe.',
    },
    {
      label: 'Go silent',
      path: `${path}/half-open`,
      confirmation:
        'Open connections get no more answers. The app replaces them in about a minute.',
      isDisabled: !isConnected(server),
    },
    {
      label: isDirectRouteBlocked ? 'Open address' : 'Block address',
      path: `${path}/direct-route`,
      body: { isBlocked: !isDirectRouteBlocked },
      confirmation: isDirectRouteBlocked
        ? 'The address accepts connections again.'
        : 'Blocked. After three tries the phone connects by itself.',
      isDisabled: server.ip === null,
    },
  ];
}

function renderServerStatus(server: ServerState): Html {
  if (!server.isRunning) {
    return renderBadge('Stopped', 'danger');
  }
  if (isConnected(server)) {
    const holder = server.directSocketCount > 0 ? 'Backend' : 'Phone';
    return renderBadge(`${holder} connected`, 'success');
  }
  return server.isPaired
    ? renderBadge('Not connected', 'warning')
    : renderBadge('Not paired');
}

export function renderServerCard(server: ServerState): Html {
  const caption = server.ip
    ? `Has an address: ${server.ip}:${server.port}`
    : 'No address: reached through Rust+ only';
  return html`<section
    id="${server.key}"
    class="card"
    aria-label="${server.name}"
    data-live
  >
    ${renderCardHeader(server.name, caption, renderServerStatus(server))}
    <div class="actions">${getServerButtons(server).map(renderButton)}</div>
    ${server.devices.map((device) => renderDeviceRow(server, device))}
    ${server.team.map((member) => renderMemberRow(server, member))}
  </section>`;
}
