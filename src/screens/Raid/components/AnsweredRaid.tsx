import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { KeyboardInset } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SquadResponses } from '../../../components/SquadResponses';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { SHORT_RESPONSE_LABELS } from '../../../services/alerts/raidResponseLabels';
import { SPACING } from '../../../theme';
import { hasCredentials } from '../../../types/server';
import { SECOND_MS } from '../../../utils/durations';
import { joinParts, shortenName } from '../../../utils/formatText';
import { formatDuration } from '../../../utils/formatTime';
import { groupAlarmRuns } from '../alarmSequence';
import { useRaidEvents } from '../useRaidEvents';
import { AlarmSequence } from './AlarmSequence';
import { Defences } from './Defences';
import { NoteField } from './NoteField';
import { RaidFooter } from './RaidFooter';
import { RaidHeader } from './RaidHeader';
import type { Raid } from '../../../types/raid';
import type { RaidResponse } from '@breachbell/domain';

/** The timeline has the rest. */
const MAX_RUN_COUNT = 20;
const MAX_SERVER_NAME_LENGTH = 20;

interface AnsweredRaidProps {
  raid: Raid;
  response: RaidResponse;
  noteDraft: string;
  onNoteDraftChange: (draft: string) => void;
  onChangeResponse: () => void;
}

const RaidTitle = observer(function RaidTitle({ raid }: { raid: Raid }) {
  const server = useStores().servers.findKnownServer(raid.serverId);
  const { currentTime } = useClock(SECOND_MS);
  return (
    <>
      <Typography
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={1}
      >
        {raid.lastAlarm.title}
      </Typography>
      <Typography variant="caption" color="textSecondary" align="center">
        {joinParts(
          server && shortenName(server.name, MAX_SERVER_NAME_LENGTH),
          `raid for ${formatDuration(currentTime - raid.startedAt)}`,
        )}
      </Typography>
    </>
  );
});

export const AnsweredRaid = observer(function AnsweredRaid({
  raid,
  response,
  noteDraft,
  onNoteDraftChange,
  onChangeResponse,
}: AnsweredRaidProps) {
  const { servers, squadRaids } = useStores();
  const navigation = useNavigation();
  const runs = groupAlarmRuns(useRaidEvents(raid)).slice(0, MAX_RUN_COUNT);
  const server = servers.findServer(raid.serverId);
  const squadRaid = squadRaids.findSquadRaid(raid);
  return (
    <KeyboardInset>
      <RaidHeader raidId={raid.id}>
        <RaidTitle raid={raid} />
      </RaidHeader>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {server && <Defences server={server} />}
        <SquadResponses raid={raid} />
        {runs.length > 0 && (
          <Section title="Alarms">
            <AlarmSequence runs={runs} />
          </Section>
        )}
      </ScrollView>
      <RaidFooter>
        {squadRaid && squadRaid.members.length > 1 && (
          <NoteField
            squadRaid={squadRaid}
            draft={noteDraft}
            onDraftChange={onNoteDraftChange}
          />
        )}
        <ButtonRow>
          <Button
            label={`${SHORT_RESPONSE_LABELS[response]} · Change`}
            variant="secondary"
            icon="checkmark-circle-outline"
            onPress={onChangeResponse}
          />
          {server && hasCredentials(server) && (
            <Button
              label="Map"
              variant="secondary"
              icon="map-outline"
              onPress={() =>
                navigation.navigate('Map', { serverId: server.id })
              }
            />
          )}
        </ButtonRow>
      </RaidFooter>
    </KeyboardInset>
  );
});

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
