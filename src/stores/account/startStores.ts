import { reaction } from 'mobx';
import { UNKNOWN_BACKEND_URL } from '../../types/user';
import { createGameDataListener } from '../connections/createGameDataListener';
import { getServiceStatusText } from '../connections/getServiceStatusText';
import {
  reconcileServers,
  unlistDuplicateServers,
} from '../servers/reconcileServers';
import { startAlertOutcomeReports } from '../squad/alertOutcomeReports';
import { startMembershipEffects } from '../squad/membershipEffects';
import { startPhoneReports } from '../squad/phoneReports';
import type { MonitorStores } from './createMonitorStores';
import type { PushChannel } from '../../services/push/PushChannel';

export function getPushChannels(stores: MonitorStores): PushChannel[] {
  return [
    stores.backendChannel,
    stores.companionChannel,
    stores.notificationListener.channel,
    ...stores.services.additionalPushChannels,
  ].filter((channel) => channel !== null);
}

function resumeDelivery({ services, companionChannel }: MonitorStores): void {
  // Android can reject the service's start while the app is not visible.
  services.backgroundService?.startService();
  void companionChannel?.requestRead();
}

/** Subscribes the loaded stores. Returns the functions that unsubscribe them. */
export function startStores(stores: MonitorStores): (() => void)[] {
  const { phone, backend, services } = stores;
  if (stores.api.backendUrl === UNKNOWN_BACKEND_URL) {
    backend.markRejected();
  }
  unlistDuplicateServers(stores.servers);
  stores.syncQueue.start(() => reconcileServers(stores));
  stores.markers.start();
  // These must run before the first channel can deliver an alarm.
  const alarmDisposers = [
    stores.squad.start(),
    stores.squadMarkers.start(),
    stores.raids.start(),
    stores.playback.start(),
    stores.raidAlerter.start(),
    stores.alarmAttributor.start(),
    stores.alarmProcessor.start(),
  ];
  for (const channel of getPushChannels(stores)) {
    channel.onMessage((message) =>
      stores.messageReceiver.receiveMessage(message),
    );
    channel.register();
  }
  const disposers = [
    ...alarmDisposers,
    reaction(
      () => phone.connectivityVersion,
      () => (phone.hasNetwork ? backend.connect() : backend.disconnect()),
      { fireImmediately: true },
    ),
    reaction(
      () => phone.isForeground && phone.hasNetwork,
      (isResuming) => isResuming && resumeDelivery(stores),
    ),
    reaction(
      () => getServiceStatusText(stores),
      (text) => services.backgroundService?.setStatusText(text),
      { fireImmediately: true },
    ),
    stores.connections.start((serverId) =>
      createGameDataListener(stores, serverId),
    ),
    stores.squadStatus.start(),
    stores.squadRaids.start(),
    stores.drills.start(),
    startAlertOutcomeReports(stores),
    stores.alarmSourceMonitor.start(),
    startMembershipEffects(stores),
    startPhoneReports(stores),
    stores.maps.start(),
    stores.snooze.start(),
    stores.deviceMonitor.start(),
    stores.upkeepMonitor.start(),
    stores.outageMonitor.start(),
    stores.notificationListener.start(),
    stores.alarmTest.start(),
    stores.forwarding.start(),
    stores.keepAwake.start(),
    stores.suspensionMonitor.start(),
    stores.rejectionMonitor.start(),
  ];
  stores.companion.scheduleReminders();
  // The previous status was read before the service started.
  phone.refreshStatus();
  return disposers;
}
