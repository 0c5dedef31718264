import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AlarmTestScreen } from '../screens/AlarmTest/AlarmTestScreen';
import { BackendAddressScreen } from '../screens/BackendAddress/BackendAddressScreen';
import { DeviceScreen } from '../screens/Device/DeviceScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { UnpairedDevicesScreen } from '../screens/Devices/UnpairedDevicesScreen';
import { DrillScreen } from '../screens/Drill/DrillScreen';
import { ForwardingScreen } from '../screens/Forwarding/ForwardingScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { InvitationScreen } from '../screens/Invitation/InvitationScreen';
import { KeepAwakeScreen } from '../screens/KeepAwake/KeepAwakeScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { NotificationListenerScreen } from '../screens/NotificationListener/NotificationListenerScreen';
import { RaidScreen } from '../screens/Raid/RaidScreen';
import { RaidTimelineScreen } from '../screens/RaidTimeline/RaidTimelineScreen';
import { ReadinessScreen } from '../screens/Readiness/ReadinessScreen';
import { ServerScreen } from '../screens/Server/ServerScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SquadFormScreen } from '../screens/SquadForm/SquadFormScreen';
import { SquadSettingsScreen } from '../screens/SquadSettings/SquadSettingsScreen';
import { StoredDataScreen } from '../screens/StoredData/StoredDataScreen';
import { TeamScreen } from '../screens/Team/TeamScreen';
import { TitleAlarmScreen } from '../screens/TitleAlarm/TitleAlarmScreen';
import { WebhookScreen } from '../screens/Webhook/WebhookScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { TabNavigator } from './TabNavigator';
import { withPairedServer, withServer } from './withServer';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

const ServerRoute = withServer(ServerScreen);
const ServerHistoryRoute = withServer(HistoryScreen);
const MapRoute = withPairedServer(MapScreen, 'Map');
const TeamRoute = withPairedServer(TeamScreen, 'Team');
const DevicesRoute = withServer(DevicesScreen);
const DeviceRoute = withServer(DeviceScreen);

export function StackNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Server" component={ServerRoute} />
          <Stack.Screen name="ServerHistory" component={ServerHistoryRoute} />
          <Stack.Screen
            name="Map"
            component={MapRoute}
            // The back swipe would compete with panning.
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Team" component={TeamRoute} />
          <Stack.Screen name="Devices" component={DevicesRoute} />
          <Stack.Screen name="Device" component={DeviceRoute} />
          <Stack.Screen
            name="UnpairedDevices"
            component={UnpairedDevicesScreen}
          />
          <Stack.Screen name="TitleAlarm" component={TitleAlarmScreen} />
          <Stack.Screen
            name="Raid"
            component={RaidScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="RaidTimeline" component={RaidTimelineScreen} />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
          <Stack.Screen name="AlarmTest" component={AlarmTestScreen} />
          <Stack.Screen
            name="KeepAwake"
            component={KeepAwakeScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen
            name="NotificationListener"
            component={NotificationListenerScreen}
          />
          <Stack.Screen name="Webhook" component={WebhookScreen} />
          <Stack.Screen name="Forwarding" component={ForwardingScreen} />
          <Stack.Screen name="SquadSettings" component={SquadSettingsScreen} />
          <Stack.Screen name="Drill" component={DrillScreen} />
          <Stack.Screen name="SquadForm" component={SquadFormScreen} />
          <Stack.Screen name="StoredData" component={StoredDataScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="BackendAddress" component={BackendAddressScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
    </Stack.Navigator>
  );
}
