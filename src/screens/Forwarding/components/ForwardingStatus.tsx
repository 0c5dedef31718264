import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ConfirmedActionRow } from '../../../components/ConfirmedActionRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useClock } from '../../../hooks/useClock';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { describePostResult } from '../describePostResult';

const LastResultRow = observer(function LastResultRow() {
  const { forwarding, backend } = useStores();
  const { lastResult, hasFailed } = forwarding;
  const clock = useClock();
  if (lastResult) {
    return (
      <ListRow
        leading={
          hasFailed ? (
            <IconTile icon="alert-circle-outline" tone="warning" />
          ) : (
            <IconTile icon="checkmark" tone="success" />
          )
        }
        {...describePostResult(lastResult, clock)}
      />
    );
  }
  const leading = <IconTile icon="time-outline" />;
  if (lastResult === null) {
    return (
      <ListRow
        leading={leading}
        title="Nothing sent yet"
        subtitle="Send a test to check the address."
      />
    );
  }
  const isOffline =
    backend.status === 'unreachable' || backend.status === 'rejected';
  return (
    <ListRow
      leading={leading}
      title="Last result"
      subtitle={
        isOffline
          ? "It appears once Breachbell's service can be reached."
          : 'Checking…'
      }
    />
  );
});

export function ForwardingStatus({ host }: { host: string }) {
  const { forwarding } = useStores();
  const { runRequest, isPending, errorMessage } = useRequest();
  const pressGuardStyle = usePressGuard(host);
  return (
    <View style={[styles.content, pressGuardStyle]}>
      <Section title="Your address">
        <View aria-live="polite">
          <ListCard>
            <ListRow
              leading={<IconTile icon="paper-plane-outline" tone="brand" />}
              title={host}
              isTitleTruncated
              subtitle="The rest of the address stays hidden"
            />
            <LastResultRow />
          </ListCard>
        </View>
      </Section>
      <ErrorBanner message={errorMessage} />
      <Button
        label="Send a test"
        isBusy={isPending}
        onPress={() => runRequest(() => forwarding.sendTest())}
      />
      <ListCard>
        <ConfirmedActionRow
          icon="trash-outline"
          label="Remove address"
          isDestructive
          title="Stop forwarding raids?"
          message="The address is erased, and nothing more is sent to it. You can then add another."
          confirmLabel="Remove"
          onConfirm={() => forwarding.removeUrl()}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
