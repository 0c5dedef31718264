import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ListCard } from '../../components/Card';
import { ConfirmedActionRow } from '../../components/ConfirmedActionRow';
import { TabHeader } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { LinkRow, ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useClock } from '../../hooks/useClock';
import { useAppStore, useStores } from '../../hooks/useStores';
import { formatBackendUrl } from '../../services/api/backendUrl';
import { IdentityCard } from './components/IdentityCard';
import { describeDeletion, describeSignOut } from './describeAccountActions';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export const AccountScreen = observer(function AccountScreen() {
  const app = useAppStore();
  const { companion, platformId } = useStores();
  const { backendUrl } = app.signIn;
  const { lockedUntil } = app.companionLock;
  const navigation = useNavigation();
  const clock = useClock();
  return (
    <ScrollScreen header={<TabHeader title="Account" />}>
      <IdentityCard platformId={platformId} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="key-outline" />}
          title="Game sign-in"
          subtitle={companion.describeSignIn(clock)}
          trailing={
            <TextButton
              label={platformId ? 'Renew' : 'Sign in'}
              onPress={() => navigation.navigate('SignIn')}
            />
          }
        />
        <ListRow
          leading={<IconTile icon="server-outline" />}
          title="Service"
          subtitle={backendUrl ? formatBackendUrl(backendUrl) : 'Not set'}
          trailing={
            <TextButton
              label="Change"
              onPress={() => navigation.navigate('BackendAddress')}
            />
          }
        />
      </ListCard>
      <Section title="Appearance">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={app.themePreference.value}
          onValueChange={(value) => app.themePreference.set(value)}
        />
      </Section>
      <Section title="Your data">
        <ListCard>
          <LinkRow
            leading={<IconTile icon="document-text-outline" />}
            title="What we store"
            onPress={() => navigation.navigate('StoredData')}
          />
          {platformId !== null && (
            <ConfirmedActionRow
              icon="log-out-outline"
              label="Sign out"
              title="Sign out?"
              message={describeSignOut(lockedUntil, clock)}
              confirmLabel="Sign out"
              onConfirm={() => app.signOut()}
            />
          )}
          <ConfirmedActionRow
            icon="trash-outline"
            label="Delete my data"
            isDestructive
            title="Delete all your data?"
            message={describeDeletion(
              {
                hasGameSignIn: platformId !== null,
                hasOtherPlayers: app.session.signedOutUsers.length > 0,
                lockedUntil,
              },
              clock,
            )}
            confirmLabel="Delete"
            onConfirm={() => app.deleteAllData()}
          />
        </ListCard>
      </Section>
      <Typography variant="caption" color="textSecondary" align="center">
        Breachbell {app.services.config.appVersion} · An independent fan
        companion. Not affiliated with Facepunch Studios or Valve.
      </Typography>
    </ScrollScreen>
  );
});
