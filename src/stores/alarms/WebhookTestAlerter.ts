import { isServerSnoozed } from '../../services/alerts/snooze';
import { shortenName } from '../../utils/formatText';
import type { AlarmAttributor } from './AlarmAttributor';
import type { AlertStore } from './AlertStore';
import type { PlaybackStore } from './PlaybackStore';
import type { AttributedAlarm } from '../../types/attributedAlarm';
import type { Alarm } from '../../types/messages';

interface Dependencies {
  attributor: AlarmAttributor;
  alerts: AlertStore;
  playback: PlaybackStore;
}

function describeCause(alarm: AttributedAlarm): string {
  const { server, title, priority, occurredAt } = alarm;
  const serverName = shortenName(server.name);
  if (!server.alarmsEnabled) {
    return `Alarms are off for ${serverName}.`;
  }
  if (isServerSnoozed(server, occurredAt)) {
    return `${serverName} is snoozed.`;
  }
  const setting = priority === 'muted' ? 'is muted' : 'only notifies you';
  return `“${shortenName(title)}” ${setting} on ${serverName}.`;
}

/** A test through the webhook rings only if the same real post would. */
export class WebhookTestAlerter {
  constructor(private readonly dependencies: Dependencies) {}

  alertForTest(message: Alarm): void {
    const { attributor, alerts, playback } = this.dependencies;
    const alarm = attributor.attributeAlarm(message);
    if (alarm.priority === 'high') {
      playback.showTestAlert(message.title, message.message);
    } else {
      alerts.showChime({
        id: 'webhook-test',
        title: "Your link works, but wouldn't wake you",
        body: describeCause(alarm),
        timestamp: message.occurredAt,
        target: { type: 'servers' },
      });
    }
  }
}
