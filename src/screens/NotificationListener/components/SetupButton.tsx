import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useStores } from '../../../hooks/useStores';
import type { LabeledAction } from '../../../components/Banner';
import type { NotificationListener } from '../../../services/platform/NotificationListener';

interface SetupButtonProps {
  listener: NotificationListener;
}

/** The action that completes the next step. */
export const SetupButton = observer(function SetupButton({
  listener,
}: SetupButtonProps) {
  const { notificationListener: store } = useStores();
  const navigation = useNavigation();

  function requestAccess() {
    store.enable();
    listener.openAccessSettings();
  }

  function getAction(): LabeledAction {
    if (!store.diagnostics?.isCompanionAppInstalled) {
      const onPress = () => listener.openCompanionAppListing();
      return { label: 'Get Rust+', onPress };
    }
    if (!store.diagnostics.isAccessGranted) {
      return { label: 'Allow notification access', onPress: requestAccess };
    }
    if (store.status === 'off') {
      return { label: 'Turn on', onPress: () => store.enable() };
    }
    if (store.status === 'disconnected') {
      return { label: 'Open notification access', onPress: requestAccess };
    }
    return {
      label: 'Go to Servers',
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Servers' }, { pop: true }),
    };
  }

  const action = getAction();
  return (
    <View style={[styles.container, usePressGuard(action.label)]}>
      <Button {...action} />
    </View>
  );
});

const styles = StyleSheet.create({ container: { marginTop: 'auto' } });
