import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useStores } from '../hooks/useStores';
import { LISTENER_PROBLEMS } from '../stores/listener/getListenerStatus';
import { Badge } from './Badge';
import { IconTile } from './IconTile';
import { LinkRow } from './ListRow';
import type { TileTone } from './IconTile';

/** Render it only where `services.notificationListener` exists. */
export const NotificationListenerRow = observer(
  function NotificationListenerRow({ tone }: { tone?: TileTone }) {
    const { status, isListening } = useStores().notificationListener;
    const navigation = useNavigation();
    return (
      <LinkRow
        leading={<IconTile icon="notifications-outline" tone={tone} />}
        title="Rust+ app alerts"
        subtitle="Turn them into a siren"
        trailing={
          isListening ? (
            <Badge label="On" tone="success" icon="checkmark" />
          ) : (
            LISTENER_PROBLEMS[status] && (
              <Badge label="Fix" tone="warning" icon="warning-outline" />
            )
          )
        }
        onPress={() => navigation.navigate('NotificationListener')}
      />
    );
  },
);
