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
import { IdentityCard } from './components/IdentityCard';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export const AccountScreen = observer(function AccountScreen() {
  const app = useAppStore();
  const { companion, platformId } = useStores();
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
              message="All alerts stop, and so does your alert link. Sign in again on this phone to get your servers and History back."
              confirmLabel="Sign out"
              onConfirm={() => app.signOut()}
            />
          )}
          <ConfirmedActionRow
            icon="trash-outline"
            label="Delete my data"
            isDestructive
            title="Delete all your data?"
            message="This erases everything Breachbell keeps on this phone and on its service: servers, devices, markers, History and your place in your squad. All alerts stop. It can't be undone."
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
