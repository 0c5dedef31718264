import { OutageMonitor } from '../connections/OutageMonitor';
import { RejectionMonitor } from '../connections/RejectionMonitor';
import { DestructionDetector } from '../devices/DestructionDetector';
import { DeviceMonitor } from '../devices/DeviceMonitor';
import { UpkeepMonitor } from '../devices/UpkeepMonitor';
import { KeepAwakeStore } from '../keepAwake/KeepAwakeStore';
import { SuspensionMonitor } from '../keepAwake/SuspensionMonitor';
import type { AlarmStores } from './createAlarmStores';

export type MonitorStores = ReturnType<typeof createMonitorStores>;

/** The stores that watch the others and warn the player. */
export function createMonitorStores(stores: AlarmStores) {
  const {
    services,
    scheduler,
    phone,
    storage,
    backend,
    companion,
    servers,
    devices,
    alerts,
    history,
    eventReporter,
    connections,
    presence,
    raids,
    messageReceiver,
  } = stores;
  const deviceMonitor = new DeviceMonitor({
    destructionDetector: new DestructionDetector({
      scheduler,
      servers,
      raids,
      presence,
      messageReceiver,
    }),
    devices,
    connections,
    eventReporter,
  });
  const upkeepMonitor = new UpkeepMonitor({
    scheduler,
    devices,
    deviceMonitor,
    connections,
    eventReporter,
  });
  const outageMonitor = new OutageMonitor({
    storage,
    scheduler,
    phone,
    servers,
    connections,
    history,
    alerts,
    eventReporter,
  });
  const rejectionMonitor = new RejectionMonitor({
    storage,
    services,
    backend,
    companion,
    servers,
    connections,
    alerts,
  });
  const keepAwake = new KeepAwakeStore({ services, storage });
  const suspensionMonitor = new SuspensionMonitor({
    services,
    phone,
    keepAwake,
  });
  return {
    ...stores,
    deviceMonitor,
    upkeepMonitor,
    outageMonitor,
    rejectionMonitor,
    keepAwake,
    suspensionMonitor,
  };
}
