import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { useStores } from '../../../hooks/useStores';

/** Takes the place of the connection for a server without credentials. */
export const ListenerBanner = observer(function ListenerBanner() {
  const { isListening } = useStores().notificationListener;
  const navigation = useNavigation();
  return isListening ? (
    <Banner
      tone="success"
      icon="notifications-outline"
      title="Through the Rust+ app"
    />
  ) : (
    <Banner
      tone="danger"
      icon="notifications-off-outline"
      title="Not listening"
      message="This server's alarms come through the Rust+ app, and can't ring now."
      primaryAction={{
        label: 'Open Rust+ app alerts',
        onPress: () => navigation.navigate('NotificationListener'),
      }}
    />
  );
});
