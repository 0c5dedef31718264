import { hasCredentials } from '../../types/server';
import { LISTENER_PROBLEMS } from '../listener/getListenerStatus';
import type { ReadinessCheck } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';

/** Offers "Rust+ app alerts", or reports why they do not work. */
export function checkListener({
  notificationListener: { status },
  servers,
  companion,
}: ReadinessSources): ReadinessCheck[] {
  const title = 'Rust+ app alerts';
  const type = 'openNotificationListener';
  const problem = LISTENER_PROBLEMS[status];
  // A server that depends on the listener reports it in its own check.
  if (!servers.monitoredServers.every(hasCredentials)) {
    return [];
  }
  if (problem) {
    const hasOtherRoute = servers.pairedServers.length > 0;
    return [
      {
        status: hasOtherRoute ? 'info' : 'failed',
        title,
        detail: problem,
        fix: { type, label: 'Fix Rust+ app alerts' },
      },
    ];
  }
  const detail =
    companion.token === null
      ? 'Get your own alarms without a Steam sign-in.'
      : 'They keep ringing if your sign-in expires, and bring plugin alarms at once.';
  return status === 'off'
    ? [{ status: 'info', title, detail, fix: { type, label: 'Set them up' } }]
    : [];
}
