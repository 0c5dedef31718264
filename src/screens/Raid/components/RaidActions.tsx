import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useStores } from '../../../hooks/useStores';
import { RAID_RESPONSE_LABELS } from '../../../services/alerts/raidResponseLabels';
import type { Raid } from '../../../types/raid';
import type { RaidResponse } from '@breachbell/domain';

interface RaidActionsProps {
  raid: Raid;
  onRespond: (response: RaidResponse) => void;
}

function ResponseButton({
  raid,
  response,
  onRespond,
}: RaidActionsProps & { response: RaidResponse }) {
  const isPrimary = response === (raid.response ?? 'confirmed');
  return (
    <Button
      label={RAID_RESPONSE_LABELS[response]}
      variant={isPrimary ? 'primary' : 'secondary'}
      icon={response === raid.response ? 'checkmark-circle' : undefined}
      onPress={() => onRespond(response)}
      style={response === 'confirmed' && styles.largeButton}
    />
  );
}

export function RaidActions(props: RaidActionsProps) {
  const { raids } = useStores();
  const { id, response, silencedAt, ringingSince } = props.raid;
  const isSilenced = silencedAt !== null && ringingSince === null;
  return (
    <>
      <ResponseButton {...props} response="confirmed" />
      <ButtonRow>
        <ResponseButton {...props} response="unavailable" />
        <ResponseButton {...props} response="falseAlarm" />
      </ButtonRow>
      {response === null && (
        <Button
          label={isSilenced ? 'Silenced' : 'Silence'}
          variant="plain"
          icon="volume-mute-outline"
          onPress={() => raids.silenceRaid(id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ largeButton: { minHeight: 64 } });
