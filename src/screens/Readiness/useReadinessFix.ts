import { useNavigation } from '@react-navigation/native';
import { useStores } from '../../hooks/useStores';
import { runDetached } from '../../utils/logError';
import type { ReadinessFix } from '../../stores/readiness/ReadinessCheck';

/** Returns the function that performs a check's fix. */
export function useReadinessFix(): (fix: ReadinessFix) => void {
  const stores = useStores();
  const { phone, alertSettings, backend } = stores;
  const { system, backgroundService } = stores.services;
  const navigation = useNavigation();
  return (fix) => {
    switch (fix.type) {
      case 'enableNotifications':
        return runDetached(fix.type, phone.enableNotifications());
      case 'enableSound':
        return alertSettings.updateSettings({ sound: true });
      case 'overrideQuietHours':
        return alertSettings.updateSettings({ raidsOverrideQuietHours: true });
      case 'openAppSettings':
        return runDetached(fix.type, system.openAppSettings());
      case 'openSoundSettings':
        return backgroundService?.openSoundSettings();
      case 'requestBatteryExemption':
        return backgroundService?.requestBatteryExemption();
      case 'startService':
        return backgroundService?.startService();
      case 'reconnectBackend':
        return backend.connect();
      case 'retryRejectedRequests':
        return stores.retryRejectedRequests();
      case 'enableAlarms':
        return stores.servers.setAlarmsEnabled(fix.serverId, true);
      case 'endSnooze':
        return stores.snooze.endSnooze(fix.serverId);
      case 'openAlarmTest':
        return navigation.navigate(
          'AlarmTest',
          fix.serverId ? { serverId: fix.serverId } : undefined,
        );
      case 'openNotificationListener':
        return navigation.navigate('NotificationListener');
      case 'openRaid':
        return navigation.navigate('Raid', { raidId: fix.raidId });
      case 'openWebhook':
        return navigation.navigate('Webhook');
      case 'openKeepAwake':
        return navigation.navigate('KeepAwake');
      case 'openSignIn':
        return navigation.navigate('SignIn');
      case 'openSquad':
        return navigation.navigate('Tabs', { screen: 'Squad' }, { pop: true });
      case 'openServers':
        return navigation.navigate(
          'Tabs',
          { screen: 'Servers' },
          { pop: true },
        );
      case 'openServer':
        return navigation.navigate('Server', { serverId: fix.serverId });
      case 'openDevices':
        return navigation.navigate(
          stores.servers.findServer(fix.serverId)
            ? 'Devices'
            : 'UnpairedDevices',
          { serverId: fix.serverId },
        );
    }
  };
}
