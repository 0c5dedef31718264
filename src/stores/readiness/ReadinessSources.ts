import type { DeliveryLog } from './DeliveryLog';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { BackendPushChannel } from '../../services/push/BackendPushChannel';
import type { CompanionPushChannel } from '../../services/push/CompanionPushChannel';
import type { AlertSettingsStore } from '../alarms/AlertSettingsStore';
import type { RaidStore } from '../alarms/RaidStore';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { DeviceMonitor } from '../devices/DeviceMonitor';
import type { DeviceStore } from '../devices/DeviceStore';
import type { TitleAlarmStore } from '../devices/TitleAlarmStore';
import type { KeepAwakeStore } from '../keepAwake/KeepAwakeStore';
import type { NotificationListenerStore } from '../listener/NotificationListenerStore';
import type { ServerStore } from '../servers/ServerStore';
import type { CompanionStore } from '../session/CompanionStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { SessionStore } from '../session/SessionStore';
import type { SquadStatusStore } from '../squad/SquadStatusStore';
import type { SquadStore } from '../squad/SquadStore';

/** The state from which readiness is derived. */
export interface ReadinessSources {
  session: SessionStore;
  phone: PhoneStore;
  backend: BackendSocket;
  backendChannel: BackendPushChannel;
  companion: CompanionStore;
  companionChannel: CompanionPushChannel | null;
  servers: ServerStore;
  devices: DeviceStore;
  titleAlarms: TitleAlarmStore;
  deviceMonitor: DeviceMonitor;
  deliveries: DeliveryLog;
  raids: RaidStore;
  notificationListener: NotificationListenerStore;
  squadStatus: SquadStatusStore;
  connections: ConnectionStore;
  squad: SquadStore;
  alertSettings: AlertSettingsStore;
  keepAwake: KeepAwakeStore;
}
