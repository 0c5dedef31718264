import type { Invitation } from '../services/api/inviteLinks';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Servers: undefined;
  History: undefined;
  Squad: undefined;
  Alerts: undefined;
  Account: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  BackendAddress: undefined;
  Invitation: Invitation;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Server: { serverId: string };
  ServerHistory: { serverId: string };
  /** Centres on the team member with `focusedPlatformId`, if it is given. */
  Map: { serverId: string; focusedPlatformId?: string };
  Team: { serverId: string };
  Devices: { serverId: string };
  Device: { serverId: string; deviceId: string };
  UnpairedDevices: { serverId: string };
  TitleAlarm: { alarmId: string };
  Raid: { raidId: string };
  RaidTimeline: { raidId: string };
  Readiness: undefined;
  AlarmTest: { serverId: string } | undefined;
  KeepAwake: undefined;
  NotificationListener: undefined;
  Webhook: undefined;
  Forwarding: undefined;
  SquadSettings: undefined;
  Drill: undefined;
  SquadForm: { mode: 'create' | 'join' };
  StoredData: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
