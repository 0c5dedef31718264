import type { BackendSocket } from '../../services/api/BackendSocket';
import type { BackendPushChannel } from '../../services/push/BackendPushChannel';
import type { CompanionPushChannel } from '../../services/push/CompanionPushChannel';
import type { AlertSettingsStore } from '../alarms/AlertSettingsStore';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { DeviceStore } from '../devices/DeviceStore';
import type { KeepAwakeStore } from '../keepAwake/KeepAwakeStore';
import type { ServerStore } from '../servers/ServerStore';
import type { CompanionStore } from '../session/CompanionStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { SquadStore } from '../squad/SquadStore';

/** The state from which readiness is derived. */
export interface ReadinessSources {
  userCreatedAt: number;
  phone: PhoneStore;
  backend: BackendSocket;
  backendChannel: BackendPushChannel;
  companion: CompanionStore;
  companionChannel: CompanionPushChannel | null;
  servers: ServerStore;
  devices: DeviceStore;
  connections: ConnectionStore;
  squad: SquadStore;
  alertSettings: AlertSettingsStore;
  keepAwake: KeepAwakeStore;
}
