import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { ListCard } from '../../components/Card';
import { ConfirmedActionRow } from '../../components/ConfirmedActionRow';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { ScrollScreen } from '../../components/Screen';
import { StepList } from '../../components/StepList';
import { useClock } from '../../hooks/useClock';
import { useFocusInterval } from '../../hooks/useFocusInterval';
import { useStores } from '../../hooks/useStores';
import { SECOND_MS } from '../../utils/durations';
import { RestrictedSettingHelp } from './components/RestrictedSettingHelp';
import { SetupButton } from './components/SetupButton';
import { getSetupSteps, getSetupSummary } from './describeSetup';

/** Rust+ can finish installing while this screen is open. */
const REFRESH_INTERVAL_MS = 2 * SECOND_MS;

export const NotificationListenerScreen = observer(
  function NotificationListenerScreen() {
    const { notificationListener: store, services } = useStores();
    const listener = services.notificationListener;
    const { diagnostics } = store;
    const clock = useClock();
    useFocusInterval(
      useCallback(() => store.refreshDiagnostics(), [store]),
      REFRESH_INTERVAL_MS,
    );

    return (
      <ScrollScreen header={<StackHeader title="Rust+ app alerts" />}>
        {(!listener || diagnostics) && (
          <EmptyState {...getSetupSummary(store, clock)} />
        )}
        {listener && diagnostics && (
          <>
            <StepList steps={getSetupSteps(store, clock)} />
            {!diagnostics.isAccessGranted && <RestrictedSettingHelp />}
            {store.status === 'awaitingAlarm' && (
              <Hint text="Nothing arrives? Check that the alarm's notifications are on in Rust+ and in Android." />
            )}
            {store.status === 'working' && (
              <Hint text="Breachbell keeps alarms and deaths, discards everything else, and sends Facepunch nothing." />
            )}
            {store.status === 'off' && diagnostics.isAccessGranted && (
              <Hint text="Breachbell reads nothing now. You can also withdraw its notification access in Android's settings." />
            )}
            {store.status !== 'off' && (
              <ListCard>
                <ConfirmedActionRow
                  icon="power-outline"
                  label="Turn off"
                  title="Turn off Rust+ app alerts?"
                  message="Breachbell stops reading Rust+'s notifications. Servers that aren't paired through Steam then stop ringing."
                  confirmLabel="Stop listening"
                  onConfirm={() => store.disable()}
                />
              </ListCard>
            )}
            <SetupButton listener={listener} />
          </>
        )}
      </ScrollScreen>
    );
  },
);
