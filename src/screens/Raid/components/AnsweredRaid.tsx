import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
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
import { formatDuration } from '../../../utils/formatTime';
import { groupAlarmRuns } from '../alarmSequence';
import { useRaidEvents } from '../useRaidEvents';
import { AlarmSequence } from './AlarmSequence';
import { Defences } from './Defences';
import { NoteField } from './NoteField';
import { RaidContent } from './RaidContent';
import { RaidFooter } from './RaidFooter';
import { RaidHeader } from './RaidHeader';
import type { Raid } from '../../../types/raid';
import type { RaidResponse } from '@breachbell/domain';

/** The timeline has the rest. */
const MAX_RUN_COUNT = 20;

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
      <View style={styles.subtitle}>
        <Typography
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.serverName}
        >
          {server?.name}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          · raid for {formatDuration(currentTime - raid.startedAt)}
        </Typography>
      </View>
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
      <RaidContent>
        {server && <Defences server={server} />}
        <SquadResponses raid={raid} />
        {runs.length > 0 && (
          <Section title="Alarms">
            <AlarmSequence runs={runs} />
          </Section>
        )}
      </RaidContent>
      <RaidFooter>
        {squadRaid && squadRaid.members.length > 1 && (
          <NoteField
            squadRaid={squadRaid}
            draft={noteDraft}
            onDraftChange={onNoteDraftChange}
          />
        )}
        <View style={styles.buttons}>
          <Button
            label={`${SHORT_RESPONSE_LABELS[response]} · Change`}
            variant="secondary"
            icon="checkmark-circle-outline"
            onPress={onChangeResponse}
            style={styles.responseButton}
          />
          {server && hasCredentials(server) && (
            <Button
              label="Map"
              variant="secondary"
              icon="map-outline"
              style={styles.mapButton}
              onPress={() =>
                navigation.navigate('Map', { serverId: server.id })
              }
            />
          )}
        </View>
      </RaidFooter>
    </KeyboardInset>
  );
});

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  serverName: { flexShrink: 1 },
  // Unlike `ButtonRow`, it never stacks, which would crowd out the defences.
  buttons: { flexDirection: 'row', gap: SPACING.md },
  responseButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  mapButton: { flexGrow: 2 },
});
