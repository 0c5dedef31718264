import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useStores } from '../../../hooks/useStores';
import { RAID_RESPONSE_LABELS } from '../../../services/alerts/raidResponseLabels';
import { SPACING } from '../../../theme';
import type { Raid } from '../../../types/raid';
import type { RaidResponse } from '@breachbell/domain';

function ResponseButton(props: { raid: Raid; response: RaidResponse }) {
  const { raid, response } = props;
  const { raids } = useStores();
  const chosenResponse = raid.response;
  const isPrimary = response === (chosenResponse ?? 'confirmed');
  return (
    <Button
      label={RAID_RESPONSE_LABELS[response]}
      variant={isPrimary ? 'primary' : 'secondary'}
      icon={response === chosenResponse ? 'checkmark-circle' : undefined}
      onPress={() => raids.respondToRaid(raid.id, response)}
      style={response === 'confirmed' && styles.largeButton}
    />
  );
}

export const RaidActions = observer(function RaidActions({
  raid,
}: {
  raid: Raid;
}) {
  const { raids, servers } = useStores();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { serverId } = raid;
  const canSilence = raid.ringingSince !== null || raid.response === null;
  const isSilenced = raid.silencedAt !== null && raid.ringingSince === null;
  return (
    <View style={[styles.actions, { marginBottom: insets.bottom }]}>
      <ResponseButton raid={raid} response="confirmed" />
      <ButtonRow>
        <ResponseButton raid={raid} response="unavailable" />
        <ResponseButton raid={raid} response="falseAlarm" />
      </ButtonRow>
      {canSilence && (
        <Button
          label={isSilenced ? 'Silenced' : 'Silence'}
          variant="plain"
          icon="volume-mute-outline"
          onPress={() => raids.silenceRaid(raid.id)}
        />
      )}
      {!canSilence && servers.findServer(serverId) && (
        <Button
          label="Map, team and switches"
          variant="plain"
          icon="map-outline"
          onPress={() => navigation.navigate('Server', { serverId })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  largeButton: { minHeight: 64 },
});
