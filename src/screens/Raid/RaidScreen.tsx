import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../components/GradientFill';
import { Screen } from '../../components/Screen';
import { useClock } from '../../hooks/useClock';
import { useScreenDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useStores } from '../../hooks/useStores';
import { isRaidActive } from '../../services/alerts/raidRules';
import { RAID_GRADIENT, ThemeContext, THEMES } from '../../theme';
import { RaidTimeline } from '../RaidTimeline/RaidTimelineScreen';
import { AnsweredRaid } from './components/AnsweredRaid';
import { UnansweredRaid } from './components/UnansweredRaid';
import type { ScreenProps } from '../../navigation/routes';
import type { Raid } from '../../types/raid';

const GRADIENT_STOPS = RAID_GRADIENT.map((color, index) => ({
  color,
  offset: index / (RAID_GRADIENT.length - 1),
}));

function ActiveRaid({ raid }: { raid: Raid }) {
  const { raids } = useStores();
  const [isChangingResponse, setIsChangingResponse] = useState(false);
  // Held here, because a new alarm replaces the field until it is answered.
  const [noteDraft, setNoteDraft] = useState('');
  const response = isChangingResponse ? null : raid.response;
  const guardStyle = usePressGuard(response === null);
  // An unanswered raid, which may be ringing, always closes at once.
  const { discardSheet } = useScreenDiscardGuard(
    response !== null && noteDraft.trim() !== '',
  );
  return (
    <>
      <ThemeContext value={THEMES.raid}>
        <Screen hasGradient={false}>
          <GradientFill stops={GRADIENT_STOPS} />
          <View style={[styles.fill, guardStyle]}>
            {response === null ? (
              <UnansweredRaid
                raid={raid}
                onRespond={(newResponse) => {
                  raids.respondToRaid(raid.id, newResponse);
                  setIsChangingResponse(false);
                }}
              />
            ) : (
              <AnsweredRaid
                raid={raid}
                response={response}
                noteDraft={noteDraft}
                onNoteDraftChange={setNoteDraft}
                onChangeResponse={() => setIsChangingResponse(true)}
              />
            )}
          </View>
        </Screen>
      </ThemeContext>
      {discardSheet}
    </>
  );
}

export const RaidScreen = observer(function RaidScreen({
  navigation,
  route,
}: ScreenProps<'Raid'>) {
  const { raids } = useStores();
  const { currentTime } = useClock();
  const { raidId } = route.params;
  const raid = raids.findRaid(raidId);
  const isActive = raid !== undefined && isRaidActive(raid, currentTime);
  const guardStyle = usePressGuard(isActive);

  // Not on unmount: Android can destroy the activity while the alarm plays.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => raids.stopRinging(raidId)),
    [navigation, raids, raidId],
  );

  return (
    <View style={[styles.fill, guardStyle]}>
      {isActive ? (
        <ActiveRaid key={raidId} raid={raid} />
      ) : (
        <RaidTimeline raidId={raidId} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
