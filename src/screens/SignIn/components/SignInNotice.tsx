import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { StackHeader } from '../../../components/Header';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import { useClock } from '../../../hooks/useClock';
import { useAppStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { formatDayAndTime } from '../../../utils/formatTime';

interface SignInNoticeProps {
  isPending: boolean;
  errorMessage: string | null;
  onContinue: () => void;
  onSkip: () => void;
}

export const SignInNotice = observer(function SignInNotice({
  isPending,
  errorMessage,
  onContinue,
  onSkip,
}: SignInNoticeProps) {
  const { needsAppAccount, companionLock } = useAppStore();
  const { lockedUntil } = companionLock;
  const navigation = useNavigation();
  const clock = useClock();
  return (
    <ScrollScreen header={<StackHeader title="Before you sign in" />}>
      {lockedUntil === null ? (
        <Banner
          tone="warning"
          icon="warning-outline"
          isTitleLarge
          title="Rust+ could get locked"
          message="Facepunch has locked Rust+ for about a day for some players who used third-party apps like this one. While it's locked, the official Rust+ app usually stops working too."
        />
      ) : (
        <Banner
          tone="danger"
          icon="lock-closed-outline"
          isTitleLarge
          title="Rust+ is locked"
          message={`Signing in now could extend the lock. You can try again ${formatDayAndTime(lockedUntil, clock)}.`}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon="logo-steam" tone="brand" />}
          title="With Steam"
          subtitle="Pair your own servers and alarms. You sign in on Steam's own page, and your login stays on this phone."
        />
        {needsAppAccount && (
          <ListRow
            leading={<IconTile icon="megaphone-outline" />}
            title="Without Steam"
            subtitle="Your squad's alarms and your alert link wake you. Nothing goes to Facepunch, and you can sign in later."
          />
        )}
      </ListCard>
      <View style={styles.actions}>
        <ErrorBanner message={errorMessage} />
        <Button
          label="Continue to Steam"
          isBusy={isPending}
          disabled={lockedUntil !== null}
          onPress={onContinue}
        />
        {needsAppAccount && (
          <Button
            label="Continue without Steam"
            variant="secondary"
            disabled={isPending}
            onPress={onSkip}
          />
        )}
        <Button label="Cancel" variant="plain" onPress={navigation.goBack} />
      </View>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: 'auto' },
});
