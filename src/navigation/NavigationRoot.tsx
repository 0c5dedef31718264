import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ScreenFlash } from '../components/ScreenFlash';
import { TestAlertBanner } from '../components/TestAlertBanner';
import { AccountStoresContext, useAppStore } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { PairingSheet } from '../screens/Pairing/PairingSheet';
import { createNavigationTheme } from './navigationTheme';
import { openTarget } from './openTarget';
import { StackNavigator } from './StackNavigator';
import type { StackParamList } from './routes';
import type { AccountStores } from '../stores/AccountStores';

const UNINTERRUPTIBLE_ROUTES = ['Raid', 'Drill', 'KeepAwake', 'SignIn'];

interface NavigationRootProps {
  account: AccountStores | null;
}

export const NavigationRoot = observer(function NavigationRoot({
  account,
}: NavigationRootProps) {
  const { ui } = useAppStore();
  const navigation = useNavigationContainerRef<StackParamList>();
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = () =>
    setRouteName(navigation.getCurrentRoute()?.name);
  const isReady = routeName !== undefined;
  const { navigationTarget, invitation } = ui;

  useEffect(() => {
    if (isReady && account && navigationTarget) {
      Keyboard.dismiss();
      openTarget(navigation, navigationTarget);
      ui.setNavigationTarget(null);
    }
  }, [isReady, account, navigationTarget, navigation, ui]);

  // Covering the Raid screen would hide the buttons that answer a ringing raid.
  const canOpenInvitation = isReady && routeName !== 'Raid';
  useEffect(() => {
    if (canOpenInvitation && invitation) {
      navigation.navigate('Invitation', invitation);
      ui.setInvitation(null);
    }
  }, [canOpenInvitation, invitation, navigation, ui]);

  const canShowSheet =
    isReady &&
    !UNINTERRUPTIBLE_ROUTES.includes(routeName) &&
    ui.openSheetCount === 0;

  return (
    <AccountStoresContext value={account}>
      <NavigationContainer
        ref={navigation}
        theme={createNavigationTheme(useTheme())}
        onReady={updateRouteName}
        onStateChange={updateRouteName}
      >
        <StackNavigator isSignedIn={account !== null} />
        {account && (
          <>
            <PairingSheet isAllowed={canShowSheet} />
            {/* On the Raid screen, the test alert's banner would make a real raid look like a test. */}
            {routeName !== 'Raid' && routeName !== 'Drill' && (
              <TestAlertBanner />
            )}
            <ScreenFlash />
          </>
        )}
      </NavigationContainer>
    </AccountStoresContext>
  );
});
