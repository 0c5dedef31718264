import type { AlertContent } from '../../types/notification';
import type { AlertStore } from '../alarms/AlertStore';
import type { Scheduler } from '@breachbell/companion';

/** Shows an ordinary notification that opens the Squad tab. */
export function showSquadNotice(
  { alerts, scheduler }: { alerts: AlertStore; scheduler: Scheduler },
  content: Pick<AlertContent, 'id' | 'title' | 'body'>,
): void {
  alerts.showAlert(
    { ...content, timestamp: scheduler.getTime(), target: { type: 'squad' } },
    { eventType: 'connection', priority: 'normal', alarmsEnabled: true },
  );
}
