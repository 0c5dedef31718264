import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { KeepAwakeCard } from '../../components/KeepAwakeCard';
import { LinkRow } from '../../components/ListRow';
import { NotificationListenerRow } from '../../components/NotificationListenerRow';
import { ScrollScreen } from '../../components/Screen';
import { useReadiness } from '../../hooks/useReadiness';
import { useStores } from '../../hooks/useStores';
import { EffectSettings } from './components/EffectSettings';
import { QuietHoursSettings } from './components/QuietHoursSettings';

export const AlertsScreen = observer(function AlertsScreen() {
  const { playback, phone, forwarding, services } = useStores();
  const navigation = useNavigation();
  const { problemCount } = useReadiness();
  const showTestAlert = () =>
    playback.showTestAlert('Test alert', 'This is how a raid wakes you.');
  return (
    <ScrollScreen
      header={<TabHeader title="Alerts" />}
      footer={
        <Button
          label="Test alert"
          icon="play-outline"
          onPress={showTestAlert}
        />
      }
    >
      <KeepAwakeCard />
      <EffectSettings />
      <QuietHoursSettings />
      <ListCard>
        <LinkRow
          leading={<IconTile icon="shield-checkmark-outline" />}
          title="Readiness check"
          trailing={
            problemCount > 0 && (
              <Badge label={`${problemCount} to fix`} tone="warning" />
            )
          }
          onPress={() => navigation.navigate('Readiness')}
        />
        {services.notificationListener && <NotificationListenerRow />}
        {phone.canAlertInBackground && (
          <LinkRow
            leading={<IconTile icon="bed-outline" />}
            title="Bedside mode"
            subtitle="A dim clock that stays on all night"
            onPress={() => navigation.navigate('KeepAwake')}
          />
        )}
        <LinkRow
          leading={<IconTile icon="link-outline" />}
          title="Alert link"
          subtitle="Let other tools ring this phone"
          onPress={() => navigation.navigate('Webhook')}
        />
        <LinkRow
          leading={<IconTile icon="paper-plane-outline" />}
          title="Forward raids"
          subtitle={
            forwarding.host
              ? `To ${forwarding.host}`
              : 'Post them to a chat or another app'
          }
          trailing={
            forwarding.hasFailed && <Badge label="Failed" tone="warning" />
          }
          onPress={() => navigation.navigate('Forwarding')}
        />
      </ListCard>
    </ScrollScreen>
  );
});
