import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { StackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useAppStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { formatDayAndTime } from '../../../utils/formatTime';
import { BackendLine } from './BackendLine';
import { ChoiceCard } from './ChoiceCard';

export type SignInChoice = 'notificationListener' | 'steam' | 'withoutSteam';

const NO_RISK_BADGE = {
  label: 'No lock risk',
  tone: 'success',
  icon: 'shield-checkmark-outline',
} as const;

const CHOICE_CONTENT = {
  notificationListener: {
    icon: 'notifications-outline',
    title: "Use the Rust+ app's alerts",
    description:
      "Breachbell turns Rust+'s quiet notification into a siren. Alarms only.",
    badge: NO_RISK_BADGE,
  },
  steam: {
    icon: 'key-outline',
    title: 'Continue to Steam',
    description:
      'Adds your map, team and switches. Facepunch has locked Rust+ for about a day for some players who did this, and its support has mentioned bans.',
    badge: {
      label: 'Rust+ could get locked',
      tone: 'warning',
      icon: 'warning-outline',
    },
  },
  withoutSteam: {
    icon: 'megaphone-outline',
    title: 'Continue without Steam',
    description: "Your squad's alarms and your alert link wake you.",
    badge: NO_RISK_BADGE,
  },
} as const;

interface SignInChoicesProps {
  backendUrl: string;
  isPending: boolean;
  errorMessage: string | null;
  onChoose: (choice: SignInChoice) => void;
}

export const SignInChoices = observer(function SignInChoices({
  backendUrl,
  isPending,
  errorMessage,
  onChoose,
}: SignInChoicesProps) {
  const { needsAppAccount, companionLock, services } = useAppStore();
  const { lockedUntil } = companionLock;
  const navigation = useNavigation();
  const clock = useClock();
  const pressGuard = usePressGuard();
  const [lastChoice, setLastChoice] = useState<SignInChoice | null>(null);

  function renderChoice(choice: SignInChoice) {
    return (
      <ChoiceCard
        {...CHOICE_CONTENT[choice]}
        isBusy={isPending && choice === lastChoice}
        disabled={isPending || (choice === 'steam' && lockedUntil !== null)}
        onPress={() => {
          setLastChoice(choice);
          onChoose(choice);
        }}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title="Sign in" />}>
      {needsAppAccount && (
        <Typography color="textSecondary" style={styles.introduction}>
          Choose how alarms reach you. You can add the others later.
        </Typography>
      )}
      {lockedUntil !== null && (
        <Banner
          tone="danger"
          icon="lock-closed-outline"
          title="Rust+ is locked"
          message={`Signing in with Steam now could extend the lock. You can try again ${formatDayAndTime(lockedUntil, clock)}.`}
        />
      )}
      <ErrorBanner message={errorMessage} />
      <View style={[styles.choices, pressGuard]}>
        {services.notificationListener && renderChoice('notificationListener')}
        {renderChoice('steam')}
        {needsAppAccount && renderChoice('withoutSteam')}
      </View>
      <View style={[styles.actions, pressGuard]}>
        {!isPending && <BackendLine backendUrl={backendUrl} />}
        <Button label="Cancel" variant="plain" onPress={navigation.goBack} />
      </View>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  choices: { gap: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: 'auto' },
});
