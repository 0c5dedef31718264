import { AlarmAttributor } from '../alarms/AlarmAttributor';
import { AlarmDispatcher } from '../alarms/AlarmDispatcher';
import { AlarmProcessor } from '../alarms/AlarmProcessor';
import { AlarmUploader } from '../alarms/AlarmUploader';
import { MessageReceiver } from '../alarms/MessageReceiver';
import { PlaybackStore } from '../alarms/PlaybackStore';
import { RaidAlerter } from '../alarms/RaidAlerter';
import { RaidStore } from '../alarms/RaidStore';
import { ResendProcessor } from '../alarms/ResendProcessor';
import { WebhookTestAlerter } from '../alarms/WebhookTestAlerter';
import { AlarmTestStore } from '../alarmTest/AlarmTestStore';
import { NotificationListenerStore } from '../listener/NotificationListenerStore';
import { DeliveryLog } from '../readiness/DeliveryLog';
import { DrillStore } from '../squad/DrillStore';
import type { SquadStores } from './createSquadStores';

export type AlarmStores = ReturnType<typeof createAlarmStores>;

/** The path of an alarm, built from its last step to its entry point. */
export function createAlarmStores(stores: SquadStores) {
  const {
    services,
    scheduler,
    ui,
    phone,
    storage,
    api,
    backend,
    syncQueue,
    servers,
    devices,
    titleAlarms,
    alertSettings,
    alerts,
    history,
    eventReporter,
    connections,
    presence,
    pairings,
    squad,
    squadStatus,
    squadRaids,
    forwarding,
  } = stores;
  const raids = new RaidStore({
    forwarding,
    squadRaids,
    storage,
    scheduler,
    syncQueue,
    servers,
    alerts,
    squad,
  });
  const playback = new PlaybackStore({
    services,
    phone,
    alertSettings,
    alerts,
    raids,
  });
  const raidAlerter = new RaidAlerter({
    services,
    servers,
    raids,
    alerts,
    squad,
    ui,
  });
  const deliveries = new DeliveryLog({ storage, scheduler, alertSettings });
  const alarmAttributor = new AlarmAttributor({
    squadStatus,
    deliveries,
    scheduler,
    servers,
    devices,
    titleAlarms,
    connections,
  });
  const alarmTest = new AlarmTestStore({
    api,
    storage,
    scheduler,
    phone,
    servers,
    devices,
    titleAlarms,
    connections,
    squadStatus,
    deliveries,
    raids,
    alerts,
    eventReporter,
  });
  const uploader = new AlarmUploader({
    forwarding,
    alarmTest,
    scheduler,
    syncQueue,
    servers,
    squad,
  });
  const dispatcher = new AlarmDispatcher({
    scheduler,
    history,
    raids,
    raidAlerter,
    uploader,
  });
  const alarmProcessor = new AlarmProcessor({
    scheduler,
    storage,
    raids,
    presence,
    attributor: alarmAttributor,
    dispatcher,
    alarmTest,
  });
  const drills = new DrillStore({
    storage,
    scheduler,
    api,
    backend,
    ui,
    phone,
    alertSettings,
    alerts,
    playback,
    raids,
    squad,
  });
  const notificationListener = new NotificationListenerStore({
    services,
    storage,
    phone,
    alerts,
    servers,
    squad,
  });
  const messageReceiver = new MessageReceiver({
    drills,
    deliveries,
    services,
    storage,
    alarmProcessor,
    resendProcessor: new ResendProcessor({
      scheduler,
      raids,
      squadRaids,
      attributor: alarmAttributor,
      dispatcher,
    }),
    webhookTestAlerter: new WebhookTestAlerter({
      attributor: alarmAttributor,
      alerts,
      playback,
    }),
    pairings,
    notificationListener,
  });
  return {
    ...stores,
    raids,
    playback,
    raidAlerter,
    deliveries,
    alarmAttributor,
    alarmTest,
    alarmProcessor,
    drills,
    notificationListener,
    messageReceiver,
  };
}
