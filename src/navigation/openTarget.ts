import type { StackParamList } from './routes';
import type { NotificationTarget } from '../types/notification';
import type { NavigationContainerRef } from '@react-navigation/native';

export function openTarget(
  navigation: NavigationContainerRef<StackParamList>,
  target: NotificationTarget,
): void {
  switch (target.type) {
    case 'raid':
      return navigation.navigate(
        'Raid',
        { raidId: target.raidId },
        // Any other screen stays in the stack, because it may hold a draft.
        { pop: navigation.getCurrentRoute()?.name === 'RaidTimeline' },
      );
    case 'server':
      return navigation.navigate('Server', { serverId: target.serverId });
    case 'servers':
      return navigation.navigate('Tabs', { screen: 'Servers' }, { pop: true });
    case 'notificationListener':
      return navigation.navigate('NotificationListener', undefined, {
        pop: true,
      });
    case 'history':
      return navigation.navigate('Tabs', { screen: 'History' }, { pop: true });
    case 'testAlert':
      return navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
    case 'keepAwake':
      // It must not cover a raid that is ringing.
      return navigation.getCurrentRoute()?.name === 'Raid'
        ? undefined
        : navigation.navigate('KeepAwake', undefined, { pop: true });
    case 'alarmTest':
      // Its screen is open for as long as it is displayed, and leaving ends the test.
      return undefined;
    case 'drill':
      return navigation.navigate('Drill');
    case 'squad':
      return navigation.navigate('Tabs', { screen: 'Squad' }, { pop: true });
    case 'account':
      return navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
  }
}
