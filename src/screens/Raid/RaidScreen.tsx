import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientFill } from '../../components/GradientFill';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { SquadResponses } from '../../components/SquadResponses';
import { useClock } from '../../hooks/useClock';
import { useStores } from '../../hooks/useStores';
import { isRaidActive } from '../../services/alerts/raidRules';
import { RAID_GRADIENT, SPACING, ThemeContext, THEMES } from '../../theme';
import { RaidTimeline } from '../RaidTimeline/RaidTimelineScreen';
import { RaidActions } from './components/RaidActions';
import { RaidSummary } from './components/RaidSummary';
import type { ScreenProps } from '../../navigation/routes';

const GRADIENT_STOPS = RAID_GRADIENT.map((color, index) => ({
  color,
  offset: index / (RAID_GRADIENT.length - 1),
}));

export const RaidScreen = observer(function RaidScreen({
  navigation,
  route,
}: ScreenProps<'Raid'>) {
  const { raids } = useStores();
  const insets = useSafeAreaInsets();
  const { currentTime } = useClock();
  const { raidId } = route.params;
  const raid = raids.findRaid(raidId);

  // Not on unmount: Android can destroy the activity while the alarm plays.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => raids.stopRinging(raidId)),
    [navigation, raids, raidId],
  );

  if (!raid || !isRaidActive(raid, currentTime)) {
    return <RaidTimeline raidId={raidId} />;
  }
  return (
    <ThemeContext value={THEMES.raid}>
      <Screen hasGradient={false}>
        <GradientFill stops={GRADIENT_STOPS} />

        <ScrollContent>
          <RaidSummary raid={raid} />
          <SquadResponses raid={raid} />
        </ScrollContent>
        <View style={[styles.toolbar, { marginTop: insets.top }]}>
          <IconButton
            icon="close-outline"
            label="Close"
            onPress={navigation.goBack}
          />
          <IconButton
            icon="list-outline"
            label="Timeline"
            onPress={() => navigation.navigate('RaidTimeline', { raidId })}
          />
        </View>
        <RaidActions raid={raid} />
      </Screen>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    top: SPACING.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
