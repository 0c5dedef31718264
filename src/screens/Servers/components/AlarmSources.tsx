import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { NotificationListenerRow } from '../../../components/NotificationListenerRow';
import { Section } from '../../../components/Section';
import { SquadRow } from '../../../components/SquadRow';
import { useStores } from '../../../hooks/useStores';

/** The ways to get alarms without a game sign-in. */
export function AlarmSources() {
  const { services } = useStores();
  const navigation = useNavigation();
  return (
    <Section title="Where alarms come from">
      <ListCard>
        {services.notificationListener && (
          <NotificationListenerRow tone="brand" />
        )}
        <SquadRow tone="brand" />
        <LinkRow
          leading={<IconTile icon="link-outline" tone="brand" />}
          title="Alert link"
          subtitle="Let a server plugin ring this phone"
          onPress={() => navigation.navigate('Webhook')}
        />
        <LinkRow
          leading={<IconTile icon="logo-steam" tone="brand" />}
          title="Sign in with Steam"
          subtitle="Pair your own servers and alarms"
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    </Section>
  );
}
